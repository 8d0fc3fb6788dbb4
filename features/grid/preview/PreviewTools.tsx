import { IconButton } from '@/components/IconButton';

interface Props {
  isDark: boolean;
  onDark: (isDark: boolean) => void;
  onSave: () => unknown;
}

export function PreviewTools({ isDark, onDark, onSave }: Props) {
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isDark}
        icon={isDark ? 'moon' : 'moon-outline'}
        label="Dark profile"
        onPress={() => onDark(!isDark)}
      />
      <IconButton
        icon="download-outline"
        label="Save the preview as an image"
        testID="save-preview"
        onPress={onSave}
      />
    </>
  );
}
