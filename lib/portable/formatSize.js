import { BYTES_PER_MB } from '../../constants/limits';

/** Formats a size in bytes: "12 KB", "3.4 MB", "1.2 GB". */
export function formatSize(byteCount) {
  const megabytes = byteCount / BYTES_PER_MB;
  if (megabytes < 1) return `${Math.ceil(byteCount / 1024)} KB`;
  return megabytes < 1024 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}

export function sumSizes(files) {
  return files.reduce((total, file) => total + file.size, 0);
}
