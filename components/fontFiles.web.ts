import { fontFaces } from '@/constants/theme';

export const fontFiles = {
  [fontFaces.regular]: require('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2'),
  [fontFaces.semibold]: require('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2'),
};
