// The choices that several editors offer.

export const RATIOS = (['4:5', '1:1', '3:4'] as const).map((value) => ({
  value,
  label: value,
  testID: `ratio-${value}`,
}));

export const FITS = [
  { value: 'fit', label: 'Fit' },
  { value: 'fill', label: 'Fill' },
] as const;
