export const USAGE_SUMMARY =
  'Notes such as “app opened” or “carousel sliced”, with a random id and the time. Never your photos, captions or handles.';
