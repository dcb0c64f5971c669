import type { DecimalSeparator } from '@noticebook/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { getLocales } from 'expo-localization';
import { fileSharing } from '@/services/sharing/fileSharing';
import type { ExportedFile } from '@/services/sharing/types';

/** Hands `file` to the teacher, with today's date before its title. */
export function exportFile(file: ExportedFile): Promise<void> {
  const date = lightFormat(new Date(), 'yyyy-MM-dd');
  return fileSharing.shareFile({ ...file, title: `${date} ${file.title}` });
}

/** A spreadsheet follows the device's region, whatever the app's language. */
export function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
