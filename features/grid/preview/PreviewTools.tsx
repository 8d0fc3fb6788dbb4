import { HeaderTool } from '../bars/Tool';

interface Props {
  isDark: boolean;
  onDark: (isDark: boolean) => void;
  onSave: () => unknown;
}

export function PreviewTools({ isDark, onDark, onSave }: Props) {
  return (
    <>
      <HeaderTool
        role="switch"
        aria-checked={isDark}
        icon={isDark ? 'moon' : 'moon-outline'}
        label="Dark"
        aria-label="Dark profile"
        onPress={() => onDark(!isDark)}
      />
      <HeaderTool
        icon="download-outline"
        label="Save"
        aria-label="Save the preview as an image"
        testID="save-preview"
        onPress={onSave}
      />
    </>
  );
}
