import type { ContractKey, RegimeKey } from '../demoData';

/** The organisation is set up this many days ago, before the first visit is scheduled. */
export const HISTORY_DAY_COUNT = 65;

/** A failed step and the action raised for it. */
export interface DemoFinding {
  stepIndex: number;
  value: string;
  riskScore: number;
  description: string;
  /** When set, the action is closed with this note on the day after the visit. */
  evidenceNote?: string;
}

export interface DemoVisit {
  contractKey: ContractKey;
  dueDaysAgo: number;
  /** A late visit takes place on the day after it was due. */
  isLate?: boolean;
  /** Approval and publication take place on the day after the visit. */
  status: 'submitted' | 'approved' | 'published';
  findings?: DemoFinding[];
}

/** By step index. A pass/fail step that is not listed passes, and any other is skipped. */
export const PASSING_VALUES: Record<RegimeKey, Record<number, string>> = {
  legionella: { 0: 'TH-20418', 1: '62.5', 2: '54', 3: '56.5', 4: '52', 6: '11.8', 7: '14.2' },
  emergencyLighting: { 0: 'na', 5: '24', 6: '0' },
  fireDoors: { 0: 'RC-FD-001, ground floor', 2: '3.5', 3: '2.5', 9: 'na' },
  ladders: { 0: 'AD-LAD-14' },
};

/** The drawing in `photos/` that answers each regime's required photo step. */
export const PHOTO_FILE_NAMES: Partial<Record<RegimeKey, string>> = {
  legionella: 'thermometer.jpg',
  emergencyLighting: 'logBook.jpg',
  fireDoors: 'fireDoor.jpg',
};

/** Every event of a visit must fall before today. */
export const DEMO_VISITS: DemoVisit[] = [
  { contractKey: 'riversideWater', dueDaysAgo: 60, status: 'published' },
  { contractKey: 'schoolWater', dueDaysAgo: 57, status: 'published', isLate: true },
  {
    contractKey: 'depotLadders',
    dueDaysAgo: 45,
    status: 'published',
    findings: [
      {
        stepIndex: 2,
        value: 'fail',
        riskScore: 4,
        description: 'Replace the worn feet on the stepladder',
        evidenceNote: 'All four feet replaced',
      },
    ],
  },
  {
    contractKey: 'kingsmeadLighting',
    dueDaysAgo: 32,
    status: 'published',
    findings: [
      {
        stepIndex: 1,
        value: 'fail',
        riskScore: 3,
        description: 'Replace the cracked cover on the main stair bulkhead',
        evidenceNote: 'New cover fitted and the light tested',
      },
    ],
  },
  { contractKey: 'riversideWater', dueDaysAgo: 29, status: 'published' },
  {
    contractKey: 'kingsmeadWater',
    dueDaysAgo: 28,
    status: 'published',
    isLate: true,
    findings: [
      {
        stepIndex: 7,
        value: '21.4',
        riskScore: 3,
        description: 'Insulate the cold pipe where it passes the boiler flue',
      },
    ],
  },
  { contractKey: 'schoolLighting', dueDaysAgo: 26, status: 'published' },
  { contractKey: 'depotLadders', dueDaysAgo: 6, status: 'published' },
  { contractKey: 'schoolWater', dueDaysAgo: 5, status: 'approved', isLate: true },
  { contractKey: 'depotLadders', dueDaysAgo: 3, status: 'approved' },
  {
    contractKey: 'riversideDoors',
    dueDaysAgo: 2,
    status: 'submitted',
    findings: [
      {
        stepIndex: 2,
        value: '6',
        riskScore: 3,
        description: 'Rehang the stair door to close the 6 mm gap',
      },
      {
        stepIndex: 7,
        value: 'fail',
        riskScore: 5,
        description: 'Replace the closer on the ground floor stair door',
      },
    ],
  },
  { contractKey: 'depotLadders', dueDaysAgo: 1, status: 'submitted' },
  {
    contractKey: 'kingsmeadWater',
    dueDaysAgo: 1,
    status: 'submitted',
    findings: [
      {
        stepIndex: 4,
        value: '46.5',
        riskScore: 4,
        description: 'Balance the hot return so that the top floor tap reaches 50 °C',
      },
    ],
  },
];
