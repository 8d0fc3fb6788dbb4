@import './base.css';
@import './desktop/grid.css';

.badge {
  margin-left: 6px;
  padding: 3px 9px;
  border-radius: 12px;
  background: var(--stone);
  color: var(--text);
  font-size: 0.75rem;
  vertical-align: 2px;
}
.link {
  min-height: 44px;
  padding-left: 12px;
  color: var(--accent);
  font-weight: 600;
}
.lead {
  margin-top: 6px;
  color: var(--secondary);
}
.error {
  color: var(--danger);
  font-size: 0.8125rem;
}
#session {
  overflow-wrap: anywhere;
}
#notice:not(:empty) {
  margin-bottom: 20px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--stone);
}

.panel {
  width: min(100%, 440px);
  margin: 8vh auto 0;
  padding: clamp(20px, 5vw, 36px);
  border: 1px solid var(--stone);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
}
.panel h2,
#handle,
#add-photos strong {
  font-size: 1.375rem;
  font-weight: 600;
}
#pairing label {
  display: block;
  margin: 22px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
#pairing input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--field);
  box-shadow: inset 0 0 0 1px var(--rule);
}
#pairing ::placeholder {
  color: var(--secondary);
}
#pairing #code {
  min-height: 68px;
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
  text-transform: uppercase;
}
#code-error:not(:empty) {
  margin-top: 8px;
}
.panel > .button {
  width: 100%;
  margin-top: 28px;
}
#confirm-disconnect {
  margin: auto;
}
#confirm-disconnect::backdrop {
  background: var(--scrim);
}
#confirm-disconnect form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: 24px;
}

#dashboard {
  display: grid;
  gap: 24px 40px;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}
.side {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
@media (min-width: 760px) {
  #dashboard {
    grid-template-columns: 300px minmax(0, 1fr);
  }
}

#add-photos {
  display: grid;
  justify-items: start;
  padding: 20px;
  border-radius: 12px;
  background: var(--charcoal);
  color: var(--onCharcoal);
  text-align: left;
}
#add-photos svg {
  justify-self: end;
  width: 28px;
  margin-bottom: 44px;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
}
#add-hint {
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.dragging #add-photos {
  background: var(--accent);
  color: var(--onAccent);
}

.files {
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
.files:empty {
  display: none;
}
.files li {
  padding: 10px 0;
  border-bottom: 1px solid var(--stone);
  font-size: 0.875rem;
}
.files .link {
  padding: 0 20px 0 0;
}
progress {
  display: block;
  width: 100%;
  height: 6px;
  margin-top: 6px;
  border: 0;
  border-radius: 3px;
  background: var(--stone);
  overflow: hidden;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--blue);
}
progress::-moz-progress-bar {
  background: var(--blue);
}
