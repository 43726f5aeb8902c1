import {
  ASSET_RESULT_LABELS,
  formatAnswerValue,
  formatLimits,
  STEP_RESULT_LABELS,
} from '@fieldvouch/domain';
import type { RemedialAction, StepOutcome } from '@fieldvouch/domain';
import { formatCalendarDate, formatDateTime } from '../../dateFormats';
import { drawTable } from '../../pdf/table';
import type { Cell, Row } from '../../pdf/tableRows';
import { drawHeading } from '../../pdf/text';
import { TEXT_STYLES, TONES } from '../../pdf/theme';
import type { InspectedAsset } from '../inspectedAssets';
import type { Inspection } from '../inspection';
import { describeActionSource, formatPhotoReference } from './references';

/** Only findings get a filled cell, so that they stand out in a long table. */
const PASS_STYLE = { ...TEXT_STYLES.strong, color: TONES.pass.foreground };

const ACTION_COLUMNS = [
  { label: 'No.', widthWeight: 6 },
  { label: 'Action', widthWeight: 33 },
  { label: 'Owner', widthWeight: 18 },
  { label: 'Due', widthWeight: 14 },
  { label: 'Risk', widthWeight: 16 },
  { label: 'Status', widthWeight: 13 },
];
const STEP_COLUMNS = [
  { label: 'No.', widthWeight: 6 },
  { label: 'Step', widthWeight: 33 },
  { label: 'Reading', widthWeight: 14 },
  { label: 'Limits', widthWeight: 18 },
  { label: 'Risk', widthWeight: 16 },
  { label: 'Result', widthWeight: 13 },
];
const ASSET_COLUMNS = [
  { label: 'No.', widthWeight: 6 },
  { label: 'Asset', widthWeight: 33 },
  { label: 'Tag', widthWeight: 25 },
  { label: 'Time', widthWeight: 23 },
  { label: 'Result', widthWeight: 13 },
];

function omitEmptyNotes(notes: (string | null | undefined)[]): string[] {
  return notes.flatMap((note) => note || []);
}

function getRiskCell({ riskLevelsById }: Inspection, riskLevelId?: string | null): Cell {
  const riskLevel = riskLevelId ? riskLevelsById.get(riskLevelId) : undefined;
  return { text: riskLevel?.label ?? '', tone: riskLevel?.triggersAction ? 'warning' : undefined };
}

function getActionRow(inspection: Inspection, action: RemedialAction, index: number): Row {
  const { usersById, organisation } = inspection;
  const getUserName = (userId: string): string => usersById.get(userId)?.displayName ?? '';
  const { closedAt, closedBy, evidenceNote } = action;
  return {
    cells: [
      String(index + 1),
      action.description,
      getUserName(action.ownerUserId),
      formatCalendarDate(action.due),
      getRiskCell(inspection, action.riskLevelId),
      action.status === 'open'
        ? { text: 'Open', tone: 'fail' }
        : { text: 'Closed', style: PASS_STYLE },
    ],
    notes: omitEmptyNotes([
      describeActionSource(inspection, action),
      closedAt &&
        closedBy &&
        `Closed by ${getUserName(closedBy)} on ${formatDateTime(closedAt, organisation.timeZone)}`,
      evidenceNote && `Evidence: ${evidenceNote}`,
      formatPhotoReference(inspection, (photo) => photo.actionId === action.id),
    ]),
  };
}

function getStepResultCell({ step, result }: StepOutcome): Cell {
  const text = STEP_RESULT_LABELS[result];
  if (result === 'pass') return { text, style: PASS_STYLE };
  if (result === 'fail') return { text, tone: 'fail' };
  if (result === 'na' && step.answerKind === 'number') {
    return { text: 'Not taken', tone: 'warning' };
  }
  return { text };
}

function getStepRow(inspection: Inspection, outcome: StepOutcome, index: number): Row {
  const { step, answer } = outcome;
  const value = formatAnswerValue(step, answer?.value ?? '');
  const isReading = step.answerKind === 'number';
  return {
    cells: [
      String(index + 1),
      step.prompt,
      isReading ? value : '',
      isReading ? (formatLimits(step) ?? '') : '',
      getRiskCell(inspection, answer?.riskLevelId),
      getStepResultCell(outcome),
    ],
    notes: omitEmptyNotes([
      step.answerKind === 'text' && value !== '' ? `Answer: ${value}` : null,
      answer?.note && `Note: ${answer.note}`,
      answer?.noActionNote && `No action raised: ${answer.noActionNote}`,
      formatPhotoReference(inspection, (photo) => photo.stepAnswerId === answer?.id),
    ]),
  };
}

function getAssetRow(inspection: Inspection, { asset, check }: InspectedAsset, index: number): Row {
  const assetCells = [String(index + 1), asset.name, asset.tag];
  if (!check) return { cells: [...assetCells, '', { text: 'Not checked', tone: 'warning' }] };

  const text = ASSET_RESULT_LABELS[check.result];
  return {
    cells: [
      ...assetCells,
      formatDateTime(check.checkedAt, inspection.organisation.timeZone),
      check.result === 'checked' ? { text, style: PASS_STYLE } : { text, tone: 'fail' },
    ],
    notes: omitEmptyNotes([
      check.noActionNote && `No action raised: ${check.noActionNote}`,
      formatPhotoReference(inspection, (photo) => photo.assetCheckId === check.id),
    ]),
  };
}

export async function drawResultTables(
  document: PDFKit.PDFDocument,
  inspection: Inspection,
): Promise<void> {
  const { actions, stepOutcomes, assets } = inspection;
  const tables = [
    {
      heading: 'Remedial actions',
      columns: ACTION_COLUMNS,
      rows: actions.map((action, index) => getActionRow(inspection, action, index)),
    },
    {
      heading: 'Inspection results',
      columns: STEP_COLUMNS,
      rows: stepOutcomes.map((outcome, index) => getStepRow(inspection, outcome, index)),
    },
    {
      heading: 'Assets',
      columns: ASSET_COLUMNS,
      rows: assets.map((asset, index) => getAssetRow(inspection, asset, index)),
    },
  ];
  for (const { heading, columns, rows } of tables) {
    if (rows.length === 0) continue;
    drawHeading(document, heading);
    await drawTable(document, columns, rows);
  }
}
