const VIDEO_EXTENSIONS: Partial<Record<string, string>> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
  'video/3gpp': '3gp',
};

export function getVideoExtension(mimeType: string): string {
  const extension = VIDEO_EXTENSIONS[mimeType];
  if (!extension) throw new Error(`Unsupported video mimeType "${mimeType}"`);
  return extension;
}
