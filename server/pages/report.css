@import './base.css';

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 12px;
}
.wide {
  grid-column: 1 / -1;
}
.card,
.headlines > div {
  padding: 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--stone);
}
.card .note {
  margin-bottom: 20px;
}

.headlines {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.headlines > div {
  background: var(--stone);
}
.headlines > div:first-child {
  background: var(--charcoal);
  color: var(--onCharcoal);
  box-shadow: none;
}
.headlines dd {
  font-size: 1.75rem;
  font-weight: 600;
}

.bars {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 10px 16px;
}
.bars dd {
  display: flex;
  align-items: center;
  gap: 8px;
}
.bars i {
  width: max(2px, var(--share) * (100% - 5em));
  height: 14px;
  border-radius: 4px;
  background: var(--blue);
}

.plot {
  display: flex;
  align-items: end;
  height: 150px;
  border-top: 1px dashed var(--rule);
  border-bottom: 1px solid var(--rule);
}
.plot i {
  flex: 1;
  height: calc(var(--share) * 100%);
  background: var(--blue);
  clip-path: inset(0 12% round 4px 4px 0 0);
}
.plot i:hover {
  background: var(--coral);
}
.scale,
.axis {
  color: var(--secondary);
  font-size: 0.75rem;
}
.axis {
  display: flex;
  justify-content: space-between;
  padding-top: 6px;
}
.axis.centred span {
  display: flex;
  flex: 1;
  justify-content: center;
  min-width: 0;
}
@media (max-width: 480px) {
  .axis.centred span:nth-child(even) {
    visibility: hidden;
  }
}

.downloads {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 12px;
}
