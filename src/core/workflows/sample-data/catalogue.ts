import type { SettingsInput } from '../../settings';

/** Prices are in hundredths. Customers order in multiples of `packSize`. */
type ProductEntry = [
  name: string,
  sku: string,
  purchasePrice: number,
  salePrice: number,
  packSize: number,
  unit?: string,
];
export type PartyEntry = [name: string, address: string];

interface CategoryEntry {
  name: string;
  taxPct: string;
  supplier: PartyEntry;
  products: ProductEntry[];
}

/** The start of a range of UK telephone numbers that is reserved for fiction. */
export const PHONE_PREFIX = '+44 1632 960';

export const COMPANY: Partial<SettingsInput> = {
  companyName: 'Harbour Goods',
  address: '4 Harbour Road\nSaltmouth',
  email: 'harbour.goods@example.com',
  phone: `${PHONE_PREFIX}100`,
};

/** The first ones order most often. */
export const CUSTOMERS: PartyEntry[] = [
  ['Corner Café', '12 Quay Street'],
  ['Maple & Co', '48 High Street'],
  ['Lighthouse Hotel', '1 Cliff Road'],
  ['The Salt Kitchen', '7 Fish Market'],
  ['Driftwood Gifts', '23 Marine Parade'],
  ['Old Mill Bakery', '2 Mill Lane'],
  ['Seaview Guesthouse', '61 Esplanade'],
  ['Crêperie du Port', '9 Slipway Court'],
  ['Fern Florists', '15 Chapel Street'],
  ['Maritime Museum Shop', '3 Customs Square'],
  ['Anchor Inn', '30 Ropewalk'],
  ['Hilltop Farm Shop', '88 Beacon Hill'],
];

export const CATEGORIES: CategoryEntry[] = [
  {
    name: 'Kitchen',
    taxPct: '20',
    supplier: ['Northern Kitchenware', '5 Foundry Way'],
    products: [
      ['Blue Mug', 'MUG-01', 520, 1000, 6],
      ['Bamboo Spoon', 'SPN-04', 160, 350, 12],
      ['Glass Jar 500 ml', 'JAR-05', 140, 290, 12],
      ['Oak Board', 'BRD-03', 1650, 2900, 3],
      ['Enamel Plate', 'PLT-01', 430, 800, 6],
      ['Stoneware Bowl', 'BWL-02', 610, 1150, 6],
      ['Cast Iron Teapot', 'POT-07', 2100, 3600, 2],
      ['Espresso Cup', 'CUP-03', 290, 600, 6],
    ],
  },
  {
    name: 'Textiles',
    taxPct: '20',
    supplier: ['Valley Linen Mill', '18 Weavers Row'],
    products: [
      ['Linen Napkin', 'NAP-01', 310, 625, 8],
      ['Wool Throw', 'THR-02', 3400, 5900, 2],
      ['Striped Apron', 'APR-01', 1050, 1950, 3],
      ['Waffle Tea Towel', 'TWL-03', 360, 750, 6],
      ['Linen Fabric, Natural', 'FAB-01', 880, 1580, 5, 'm'],
    ],
  },
  {
    name: 'Pantry',
    taxPct: '5',
    supplier: ['Tradewind Provisions', '40 Dock Road'],
    products: [
      ['Earl Grey Tea', 'TEA-11', 290, 520, 12],
      ['Coffee Beans, House Blend', 'COF-02', 1420, 2200, 2.5, 'kg'],
      ['Wildflower Honey', 'HON-01', 440, 740, 6],
      ['Sea Salt Flakes', 'SLT-01', 190, 395, 12],
      ['Olive Oil 750 ml', 'OIL-04', 820, 1290, 6],
      ['Orange Marmalade', 'MAR-02', 240, 460, 12],
    ],
  },
  {
    name: 'Home',
    taxPct: '20',
    supplier: ['Beacon Home Supplies', '11 Station Yard'],
    products: [
      ['Soy Candle', 'CAN-08', 580, 1250, 6],
      ['Recycled Glass Vase', 'VAS-02', 920, 1800, 4],
      ['Seagrass Basket', 'BSK-01', 1280, 2400, 3],
      ['Brass Wall Hook', 'HOK-05', 340, 690, 10],
      ['Lavender Soap', 'SOP-03', 180, 420, 12],
      ['Storm Lantern', 'LAN-01', 1850, 3400, 2],
    ],
  },
  {
    name: 'Bags',
    taxPct: '20',
    supplier: ['Sailcloth Works', '6 Boatyard Lane'],
    products: [
      ['Canvas Tote', 'BAG-02', 690, 1400, 5],
      ['Jute Shopper', 'BAG-05', 380, 850, 5],
      ['Waxed Wash Bag', 'BAG-09', 1190, 2250, 3],
      ['Paper Gift Bags', 'BAG-12', 950, 1600, 2, 'box'],
    ],
  },
  {
    name: 'Craft',
    taxPct: '20',
    supplier: ['Twine & Paper Co', '27 Printers Court'],
    products: [
      ['Cotton Rope 6 mm', 'ROP-06', 38, 85, 12.5, 'm'],
      ['Kraft Notebook A5', 'NOT-02', 230, 550, 10],
      ['Beeswax Block', 'WAX-01', 210, 440, 10],
      ['Watercolour Set', 'PNT-04', 980, 1850, 3],
    ],
  },
];

/** Today's manual movements, which leave each of these products with a stock alert. */
export const CLOSING_STOCK = [
  { sku: 'MUG-01', unitCount: 9, note: 'Market stall' },
  { sku: 'BRD-03', unitCount: 3, note: 'Market stall' },
  { sku: 'TEA-11', unitCount: 0, note: 'Past its best-before date' },
  { sku: 'ROP-06', unitCount: 412.5, note: 'Clearance lot' },
];

export const ORDER_NOTES = ['Deliver before 10:00', 'Collecting from the shop', 'Use the side entrance'];
