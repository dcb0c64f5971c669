import {
  formatStudentName,
  markup,
  renderStudentReport,
  type Evidence,
  type Period,
  type ReportContext,
  type StudentReport,
} from '@noticebook/domain';
import { renderChartSvg } from '@/components/charts/renderChartSvg';
import { useTrialChartLabels } from '@/components/charts/useTrialChartText';
import { useFormatters } from '@/components/texts';
import { useConfirm } from '@/components/ui';
import { exportFile } from './exports';
import { useServices, useSession } from '@/hooks/session';
import { useWorkspace } from '@/hooks/workspace';
import { isLanguage } from '@/locales/i18n';
import { useTranslation } from '@/locales/useTranslation';
import { loadFontRules } from '@/services/reports/fonts';
import { embedPictures } from '@/services/reports/pictures';
import { printer } from '@/services/reports/printer';

interface PrintRequest {
  report: StudentReport;
  period: Period;
  /** The report's photos and videos, less those that the screen shows as unavailable. */
  expectedPictures: Evidence[];
}

/** Returns a function that shares a report as a PDF, or opens the browser's print dialog. */
export function usePrintReport(): (
  request: PrintRequest,
  signal: AbortSignal,
) => Promise<void> {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  const formatters = useFormatters();
  // "Today" means nothing on paper.
  const chartLabels = {
    ...useTrialChartLabels(),
    formatDay: formatters.formatDay,
  };
  const { teacher } = useSession();
  const { media } = useWorkspace();
  const { images } = useServices().media;

  function createContext(
    period: Period,
    pictureUrls: Map<string, string>,
  ): ReportContext {
    return {
      ...formatters,
      period,
      language: isLanguage(i18n.language) ? i18n.language : 'en',
      createdAt: new Date().toISOString(),
      teacherName: teacher.displayName,
      // The goal's figures say all that a chart of one day would.
      renderTrials: tallies =>
        tallies.length > 1 && renderChartSvg(tallies, chartLabels),
      renderMedia: ({ id }) =>
        pictureUrls.has(id) &&
        markup`<img class="picture" alt="" src="${pictureUrls.get(id)}">`,
    };
  }

  function confirmMissingPictures(count: number): Promise<boolean> {
    return confirm({
      title: t('reports.unreadablePictures', { count }),
      message: t('reports.unreadableMessage'),
      confirmLabel: t('common.continue'),
    });
  }

  return async ({ report, period, expectedPictures }, signal) => {
    const fontRules = await loadFontRules();
    const pictureUrls = await embedPictures(expectedPictures, {
      media,
      images,
      signal,
    });
    if (signal.aborted) return;
    const missingCount = expectedPictures.length - pictureUrls.size;
    if (missingCount > 0 && !(await confirmMissingPictures(missingCount)))
      return;

    const html = renderStudentReport(
      report,
      createContext(period, pictureUrls),
      fontRules,
    );
    const uri = await printer.printDocument(html, signal);
    if (!uri || signal.aborted) return;
    const title = t('reports.fileTitle', {
      name: formatStudentName(report.student),
    });
    await exportFile({ title, extension: 'pdf', content: { uri } });
  };
}
