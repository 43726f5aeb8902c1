import type regimes from './regimes.json';

// The regimes are sample data summarised from the public guidance that each names as its source.
// They are not compliance advice. The sites and customers are fictional.

export type RegimeKey = keyof typeof regimes;

export const DEMO_TEAMS = { waterTeam: 'Water hygiene', fireTeam: 'Fire safety' };
export type AssigneeKey = keyof typeof DEMO_TEAMS | 'engineer' | 'secondEngineer';

export type ContractKey =
  | 'riversideWater'
  | 'riversideDoors'
  | 'kingsmeadLighting'
  | 'kingsmeadWater'
  | 'schoolWater'
  | 'schoolLighting'
  | 'depotLadders';

/** The customer whose portal link the dev server prints. */
export const DEMO_PORTAL_CUSTOMER = 'Avonside Housing';

export interface DemoContract {
  key: ContractKey;
  regime: RegimeKey;
  assignee: AssigneeKey;
  /** The next open job is due this many days from today. A negative value makes it overdue. */
  dueInDays: number;
  dueHour: number;
  /** Each entry is the asset's template name, name and tag. */
  assets: [string, string, string][];
}

export interface DemoSite {
  name: string;
  customerName: string;
  address: string;
  lat: number;
  lng: number;
  contracts: DemoContract[];
}

export const DEMO_SITES: DemoSite[] = [
  {
    name: 'Riverside Court',
    customerName: DEMO_PORTAL_CUSTOMER,
    address: '12 Mill Lane, Bristol BS3 4QT',
    lat: 51.4431,
    lng: -2.5969,
    contracts: [
      {
        key: 'riversideWater',
        regime: 'legionella',
        assignee: 'engineer',
        dueInDays: 0,
        dueHour: 17,
        assets: [
          ['Calorifier', 'Plant room calorifier', 'RC-CAL-01'],
          ['Hot sentinel outlet', 'Laundry hot tap', 'RC-HS-01'],
          ['Cold sentinel outlet', 'Fourth floor cleaner’s sink', 'RC-CS-04'],
          ['Cold water storage tank', 'Roof tank', 'RC-CWT-01'],
        ],
      },
      {
        key: 'riversideDoors',
        regime: 'fireDoors',
        assignee: 'fireTeam',
        dueInDays: 6,
        dueHour: 10,
        assets: [
          ['Stairway fire door', 'Ground floor stair door', 'RC-FD-001'],
          ['Corridor fire door', 'First floor corridor door', 'RC-FD-102'],
        ],
      },
    ],
  },
  {
    name: 'Kingsmead House',
    customerName: DEMO_PORTAL_CUSTOMER,
    address: '4 Orchard Row, Bath BA1 2AF',
    lat: 51.3808,
    lng: -2.3652,
    contracts: [
      {
        key: 'kingsmeadLighting',
        regime: 'emergencyLighting',
        assignee: 'fireTeam',
        dueInDays: -2,
        dueHour: 11,
        assets: [
          ['Emergency light', 'Main stair bulkhead', 'KH-EL-03'],
          ['Illuminated exit sign', 'Rear exit sign', 'KH-EX-02'],
          ['Test key switch', 'Lobby key switch', 'KH-KS-01'],
        ],
      },
      {
        key: 'kingsmeadWater',
        regime: 'legionella',
        assignee: 'waterTeam',
        dueInDays: 1,
        dueHour: 9,
        assets: [['Calorifier', 'Basement calorifier', 'KH-CAL-01']],
      },
    ],
  },
  {
    name: 'Tŷ Gwernlas Primary School',
    customerName: 'Usk Valley Schools',
    address: 'Heol yr Ysgol, Newport NP20 5JB',
    lat: 51.5932,
    lng: -3.0011,
    contracts: [
      {
        key: 'schoolWater',
        regime: 'legionella',
        assignee: 'waterTeam',
        dueInDays: 3,
        dueHour: 8,
        assets: [
          ['Calorifier', 'Kitchen calorifier', 'TG-CAL-01'],
          ['Thermostatic mixing valve', 'Infants’ washroom valve', 'TG-TMV-02'],
        ],
      },
      {
        key: 'schoolLighting',
        regime: 'emergencyLighting',
        assignee: 'secondEngineer',
        dueInDays: 4,
        dueHour: 15,
        assets: [['Central battery panel', 'Hall battery panel', 'TG-CB-01']],
      },
    ],
  },
  {
    name: 'Avonmouth Depot',
    customerName: 'Portway Logistics',
    address: 'Unit 7, Dock Approach, Bristol BS11 9DQ',
    lat: 51.5021,
    lng: -2.6994,
    contracts: [
      {
        key: 'depotLadders',
        regime: 'ladders',
        assignee: 'secondEngineer',
        dueInDays: 0,
        dueHour: 8,
        assets: [
          ['Leaning ladder', 'Triple extension ladder', 'AD-LAD-11'],
          ['Stepladder', 'Six-tread stepladder', 'AD-LAD-14'],
        ],
      },
    ],
  },
];
