interface SkiaObject {
  dispose(): void;
}

export type Keep = <Made extends SkiaObject>(made: Made | null) => Made;

/** Skia reports a failure as null. */
export function present<Made>(made: Made | null) {
  if (!made) throw new Error('The picture couldn’t be drawn.');
  return made;
}

/** Disposes of everything passed to `keep` once the work ends, however it ends. */
export function withDisposal<Result>(work: (keep: Keep) => Result) {
  const kept: SkiaObject[] = [];
  try {
    return work((made) => {
      kept.unshift(present(made));
      return present(made);
    });
  } finally {
    for (const made of kept) made.dispose();
  }
}
