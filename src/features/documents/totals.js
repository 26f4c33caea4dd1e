import Big from 'big.js';
import { roundAmount, sumDecimals } from '../../utils/decimal';
import { calculateLineCents, convertCentsToAmount } from '../positions/lineNet';
import { isBillable } from '../positions/positionKinds';
import { getBilledBreakdown, sumBreakdown } from './vatBreakdown';

const sumBy = (items, getValue) => sumDecimals(items.map(getValue));

const buildRateFromNet = (vatRate, net) => ({
  vatRate,
  net,
  vat: roundAmount(net.times(vatRate).div(100)),
});

const buildRateFromGross = (vatRate, gross) => {
  const net = roundAmount(gross.times(100).div(vatRate.plus(100)));
  return { vatRate, net, vat: gross.minus(net) };
};

const PRICE_MODES = {
  net: { getAmount: rate => rate.net, buildRate: buildRateFromNet },
  gross: {
    getAmount: rate => rate.net.plus(rate.vat),
    buildRate: buildRateFromGross,
  },
};

const addCents = (centsByKey, key, cents) =>
  centsByKey.set(key, (centsByKey.get(key) ?? 0n) + cents);

const sumLinesByRate = (lines, getVatRate) => {
  const centsByRateText = new Map();
  for (const line of lines) {
    addCents(centsByRateText, getVatRate(line), calculateLineCents(line));
  }
  // "19" and "19.00" are one rate. Merging afterwards parses each spelling once.
  const centsByRate = new Map();
  for (const [rateText, cents] of centsByRateText) {
    addCents(centsByRate, new Big(rateText).toFixed(), cents);
  }
  return [...centsByRate]
    .map(([vatRate, cents]) =>
      buildRateFromNet(new Big(vatRate), new Big(convertCentsToAmount(cents))),
    )
    .sort((left, right) => left.vatRate.cmp(right.vatRate));
};

const applyFixedPrice = (rates, fixedPrice, priceMode) => {
  const { getAmount, buildRate } = PRICE_MODES[priceMode];
  const computedTotal = sumBy(rates, getAmount);
  if (computedTotal.lte(0)) {
    return rates;
  }
  const allocateShare = rate =>
    roundAmount(getAmount(rate).times(fixedPrice).div(computedTotal));
  const remainder = new Big(fixedPrice).minus(sumBy(rates, allocateShare));
  // `rates` ascends by vatRate, so `gte` resolves a tie to the higher rate.
  const largestRate = rates.reduce((largest, rate) =>
    getAmount(rate).gte(getAmount(largest)) ? rate : largest,
  );
  return rates.map(rate =>
    buildRate(
      rate.vatRate,
      allocateShare(rate).plus(rate === largestRate ? remainder : 0),
    ),
  );
};

/**
 * Calculates the total fields of a document. `fixedPrice` takes effect only
 * when the computed total is above zero. `deductions` lower the three totals,
 * but not `vatBreakdown`.
 *
 * @param {import('../../services/api/schema').DocumentInput} document
 * @param {string} defaultVatRate Applies to lines whose vatRate is null.
 */
export const calculateTotals = (
  {
    positions,
    taxTreatment = 'standard',
    priceMode = 'net',
    fixedPrice = null,
    deductions = [],
  },
  defaultVatRate = '0',
) => {
  const lines = positions.filter(isBillable);
  const computedRates = sumLinesByRate(lines, line =>
    taxTreatment === 'standard' ? (line.vatRate ?? defaultVatRate) : '0',
  );
  const rates =
    fixedPrice === null
      ? computedRates
      : applyFixedPrice(computedRates, fixedPrice, priceMode);
  const vatBreakdown = rates.map(({ vatRate, net, vat }) => ({
    vatRate: vatRate.toFixed(),
    net: net.toFixed(2),
    vat: vat.toFixed(2),
  }));
  return {
    vatBreakdown,
    adjustmentNet: sumBy(rates, rate => rate.net)
      .minus(sumBy(computedRates, rate => rate.net))
      .toFixed(2),
    ...sumBreakdown(getBilledBreakdown({ vatBreakdown, deductions })),
  };
};
