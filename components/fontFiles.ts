import { fontFaces } from '@/constants/theme';

export const fontFiles = {
  [fontFaces.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fontFaces.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
};
