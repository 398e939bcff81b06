import type { DeviceFile } from '../../../src/services/files';
import { createFile } from '../../../test/fakes';

type FileEntry = [name: string, directory: string];

const FEATURED_FILES: FileEntry[] = [
  ['Boarding pass Lisbon.pdf', 'Download/Tickets/'],
  ['Lease 2027.pdf', 'Documents/'],
  ['Household budget.xlsx', 'Documents/'],
  ['Résumé.docx', 'Documents/'],
  ['Quarterly review.pptx', 'Documents/Work/'],
  ['Packing list.txt', 'Documents/'],
  ['Tax return 2026.pdf', 'Documents/Taxes/'],
  ['Passport scan.jpg', 'Pictures/Scans/'],
  ['Wedding photos.zip', 'Download/'],
  ['Guitar lesson 12.mp3', 'Music/'],
];

const FILE_PATTERNS: FileEntry[] = [
  ['IMG_#.jpg', 'DCIM/Camera/'],
  ['Invoice #.pdf', 'Download/'],
  ['Screenshot_#.png', 'Pictures/Screenshots/'],
  ['Receipt #.pdf', 'Documents/Receipts/'],
  ['VID_#.mp4', 'DCIM/Camera/'],
  ['Meeting notes #.docx', 'Documents/Work/'],
  ['Statement #.csv', 'Download/'],
];

function generateFile(index: number): FileEntry {
  const [pattern, directory] = FILE_PATTERNS[index % FILE_PATTERNS.length];
  return [pattern.replace('#', String(1000 + index)), directory];
}

export function createSampleFiles(fileCount: number): DeviceFile[] {
  return Array.from({ length: fileCount }, (_, index) => {
    const [name, directory] = FEATURED_FILES[index] ?? generateFile(index);
    const sizeBytes = 180_000 + ((index * 731_113) % 4_000_000);
    return createFile(name, { directory, sizeBytes });
  });
}
