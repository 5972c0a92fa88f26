import { parseExactNumber } from '@core/ports/values/numbers';
import { MONEY_SCALE } from '@core/ports/values/typeSizes';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { scaledText } from './decimal';
import { writeNullable } from './lengths/byteLength';

// [MS-TDS] 2.2.5.5.1.4: ten-thousandths. money sends the more significant half first.

export const SMALLMONEY: Scalar = {
  type: { name: 'smallmoney' },
  size: 4,
  text: (view, at) => scaledText(`${view.getInt32(at, true)}`, MONEY_SCALE),
};

export const MONEY: Scalar = {
  type: { name: 'money' },
  size: 8,
  text(view, at) {
    const high = view.getInt32(at, true);
    const low = view.getUint32(at + 4, true);
    const steps = high === 0 ? low : (BigInt(high) << 32n) + BigInt(low);
    return scaledText(`${steps}`, MONEY_SCALE);
  },
};

/** Serves smallmoney too: its range is checked here, and the server narrows it. */
export const writeMoney: ValueWriter = (out, type, value) => {
  out.uint8(DataType.MONEYN).uint8(MONEY.size);
  writeNullable(out, value, MONEY.size, (text) => {
    const steps = parseExactNumber(type, text);
    out.integer(steps >> 32n, 4).integer(steps, 4);
  });
};
