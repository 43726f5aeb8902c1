import {
  formatFilterNames,
  formatPercentage,
  getRiskCountLabel,
  JOB_STATUS_LABELS,
  listReportFigures,
  TIMELINESS_LABELS,
} from '@fieldvouch/domain';
import type { Report, ReportJob, RiskCount } from '@fieldvouch/domain';
import { formatCalendarDate, formatDateTime } from '../dateFormats';
import { drawFigures, drawLetterhead } from '../pdf/blocks';
import { renderPdf } from '../pdf/renderPdf';
import { drawTable } from '../pdf/table';
import type { Row } from '../pdf/tableRows';
import {
  collapseWhitespace,
  drawHeading,
  drawText,
  measureTextHeight,
  reserveHeight,
} from '../pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP, TEXT_STYLES } from '../pdf/theme';

const LINE_GAP = 6;
const BAR_HEIGHT = 10;
const BAR_LABEL_WIDTH = 130;
const BAR_COUNT_WIDTH = 44;
const BAR_TRACK_WIDTH = CONTENT_WIDTH - BAR_LABEL_WIDTH - LINE_GAP - BAR_COUNT_WIDTH;

const JOB_COLUMNS = [
  { label: 'Due', widthWeight: 14.5 },
  { label: 'Site and task type', widthWeight: 27.5 },
  { label: 'Assigned to', widthWeight: 15 },
  { label: 'Status', widthWeight: 14 },
  { label: 'Timing', widthWeight: 13 },
  { label: 'Score', widthWeight: 7.5 },
  { label: 'Open\nactions', widthWeight: 8.5 },
];

function formatDefinitions({ generatedAt, organisation: { timeZone } }: Report): string {
  return [
    `Figures as of ${formatDateTime(generatedAt, timeZone)}.`,
    'A job is on time if it was first signed off by its due time, and late if that time passed without a sign-off.',
    `Times are in the ${timeZone} time zone.`,
  ].join(' ');
}

function drawRiskBars(document: PDFKit.PDFDocument, riskCounts: RiskCount[]): void {
  const maximumCount = Math.max(...riskCounts.map(({ actionCount }) => actionCount));
  const trackLeft = PAGE_MARGIN + BAR_LABEL_WIDTH + LINE_GAP;
  for (const riskCount of riskCounts) {
    const label = collapseWhitespace(getRiskCountLabel(riskCount));
    const height = measureTextHeight(document, label, TEXT_STYLES.body, BAR_LABEL_WIDTH);
    reserveHeight(document, height);
    const { y } = document;
    const barWidth = (BAR_TRACK_WIDTH * riskCount.actionCount) / maximumCount;
    document.rect(trackLeft, y, BAR_TRACK_WIDTH, BAR_HEIGHT).fill(COLORS.panel);
    // Some viewers draw a rectangle of zero width as a line.
    if (barWidth > 0) document.rect(trackLeft, y, barWidth, BAR_HEIGHT).fill(COLORS.accent);
    drawText(document, label, TEXT_STYLES.body, { y, width: BAR_LABEL_WIDTH });
    drawText(document, String(riskCount.actionCount), TEXT_STYLES.strong, { y, align: 'right' });
    document.y = y + height + LINE_GAP;
  }
}

/** Formats each job only when its row is drawn, so that a long list does not block the event loop. */
function* generateJobRows(jobs: ReportJob[], timeZone: string): Generator<Row> {
  for (const job of jobs) {
    const status = JOB_STATUS_LABELS[job.status];
    const timeliness = TIMELINESS_LABELS[job.timeliness];
    yield {
      cells: [
        formatDateTime(job.due, timeZone),
        `${job.siteName}\n${job.taskTypeName}`,
        job.assigneeName,
        job.isOverdue ? { text: `${status}\nOverdue`, tone: 'fail' } : status,
        job.timeliness === 'late' ? { text: timeliness, tone: 'warning' } : timeliness,
        job.score === null ? '' : formatPercentage(job.score),
        String(job.openActionCount),
      ],
    };
  }
}

export function renderReport(report: Report): AsyncIterable<Buffer> {
  const { organisation, filters, filterNames, metrics, jobs } = report;
  const dateRange = `${formatCalendarDate(filters.from)} to ${formatCalendarDate(filters.to)}`;
  const title = `Compliance report, ${dateRange}`;
  const metadata = {
    title,
    author: organisation.name,
    createdAt: new Date(report.generatedAt),
    footerText: `${title} · ${organisation.name}`,
    hasPageTotal: false,
  };
  return renderPdf(metadata, async (document) => {
    drawLetterhead(document, {
      organisationName: organisation.name,
      reference: { label: 'Jobs due', value: dateRange },
      title: 'Compliance report',
    });
    document.y += LINE_GAP;
    drawText(document, collapseWhitespace(formatFilterNames(filterNames)), TEXT_STYLES.body);
    document.y += SECTION_GAP;
    drawFigures(document, listReportFigures(metrics));
    document.y += LINE_GAP;
    drawText(document, formatDefinitions(report), TEXT_STYLES.caption, { lineGap: 2 });

    drawHeading(document, 'Open actions by risk');
    if (metrics.openActionCount === 0) drawText(document, 'No open actions.', TEXT_STYLES.body);
    else drawRiskBars(document, metrics.openActionsByRisk);

    drawHeading(document, 'Jobs');
    if (jobs.length === 0) drawText(document, 'No jobs match these filters.', TEXT_STYLES.body);
    else await drawTable(document, JOB_COLUMNS, generateJobRows(jobs, organisation.timeZone));
  });
}
