import { createByKey } from '../demoBuilders.js';
import { createDemoProduct } from '../demoProducts.js';

const PAINT_MATERIALS = {
  wallPaint: {
    number: 'M-100',
    imageFiles: ['wall-paint.jpg'],
    name: 'Interior matt, white',
    description: 'Washable, low-odour emulsion.',
    techData: { Coverage: '7 m² per litre', Recoat: 'After 4 hours' },
    buyPrice: '52',
    buyUnit: 'bucket',
    unitFactor: '10',
    buyMultiple: '1',
    sellPrice: '8.5',
    sellUnit: 'l',
    sellMin: '5',
    sellMultiple: '5',
  },
  facadePaint: {
    number: 'M-110',
    imageFiles: ['facade-paint.jpg'],
    name: 'Silicate facade paint',
    description: 'Breathable and weatherproof.',
    techData: { Coverage: '5 m² per litre', 'Apply above': '8 °C' },
    buyPrice: '112.5',
    buyUnit: 'bucket',
    unitFactor: '12.5',
    buyMultiple: '1',
    sellPrice: '13.9',
    sellUnit: 'l',
  },
  primer: {
    number: 'M-120',
    name: 'Penetrating primer',
    buyPrice: '19',
    buyUnit: 'can',
    unitFactor: '5',
    buyMultiple: '1',
    sellPrice: '6',
    sellUnit: 'l',
  },
  maskingTape: {
    number: 'M-200',
    imageFiles: ['masking-tape.jpg'],
    name: 'Masking tape',
    buyPrice: '9.5',
    buyUnit: 'roll',
    unitFactor: '50',
    buyMultiple: '1',
    sellPrice: '2',
    sellUnit: 'm',
    discountTiers: [
      { minQty: '10', percent: '5' },
      { minQty: '50', percent: '10' },
    ],
  },
  floorFleece: {
    number: 'M-210',
    name: 'Floor protection fleece',
    buyPrice: '35',
    buyUnit: 'roll',
    unitFactor: '50',
    buyMultiple: '1',
    sellPrice: '1.6',
    sellUnit: 'm²',
  },
};

const PLASTER_MATERIALS = {
  plaster: {
    number: 'M-300',
    imageFiles: ['plaster.jpg'],
    name: 'Finishing plaster',
    techData: { Consumption: '1 kg per m² and mm' },
    buyPrice: '17.5',
    buyUnit: 'bag',
    unitFactor: '25',
    buyMultiple: '1',
    sellPrice: '1.2',
    sellUnit: 'kg',
  },
  cornerBead: {
    number: 'M-310',
    name: 'Corner bead, galvanised',
    buyPrice: '2.75',
    buyUnit: 'pcs',
    unitFactor: '2.5',
    buyMultiple: '10',
    sellPrice: '2.4',
    sellUnit: 'm',
  },
};

const SERVICES = {
  walls: {
    number: 'S-100',
    imageFiles: ['walls.jpg'],
    name: 'Walls, two coats',
    description: 'Fill, sand and prime. Washable matt finish.',
    buyPrice: '9.2',
    sellPrice: '15',
    sellUnit: 'm²',
  },
  ceilings: {
    number: 'S-110',
    imageFiles: ['ceiling.jpg'],
    name: 'Ceilings, two coats',
    buyPrice: '11.4',
    sellPrice: '18',
    sellUnit: 'm²',
  },
  doors: {
    number: 'S-120',
    imageFiles: ['door.jpg'],
    name: 'Door and frame, satin',
    description: 'Sand, undercoat and lacquer both sides.',
    buyPrice: '78',
    sellPrice: '125',
    sellUnit: 'pcs',
  },
  facade: {
    number: 'S-130',
    imageFiles: ['facade.jpg'],
    name: 'Facade, two coats',
    description: 'Wash down, repair hairline cracks and paint.',
    buyPrice: '17.5',
    sellPrice: '28',
    sellUnit: 'm²',
  },
  wallpaperRemoval: {
    number: 'S-140',
    name: 'Strip wallpaper',
    buyPrice: '4.1',
    sellPrice: '6.5',
    sellUnit: 'm²',
  },
  skimCoat: {
    number: 'S-200',
    imageFiles: ['skim-coat.jpg'],
    name: 'Skim coat',
    description: 'Smooth and ready to paint.',
    buyPrice: '16.8',
    sellPrice: '27',
    sellUnit: 'm²',
  },
};

const LABOR = {
  painter: {
    number: 'L-100',
    name: 'Painter',
    buyPrice: '34',
    sellPrice: '54',
  },
  plasterer: {
    number: 'L-110',
    name: 'Plasterer',
    buyPrice: '36',
    sellPrice: '58',
  },
  apprentice: {
    number: 'L-120',
    name: 'Apprentice',
    buyPrice: '14',
    sellPrice: '28',
  },
};

export default async function seedCatalog(api, { contacts }) {
  const createProducts = (fieldsByKey, sharedFields) =>
    createByKey(fieldsByKey, fields =>
      createDemoProduct(api, { ...sharedFields, ...fields }),
    );

  return {
    products: {
      ...(await createProducts(PAINT_MATERIALS, {
        supplierId: contacts.paintSupplier.id,
      })),
      ...(await createProducts(PLASTER_MATERIALS, {
        supplierId: contacts.plasterSupplier.id,
      })),
      ...(await createProducts(SERVICES, { kind: 'service' })),
      ...(await createProducts(LABOR, {
        kind: 'labor',
        buyUnit: 'h',
        sellUnit: 'h',
      })),
    },
  };
}
