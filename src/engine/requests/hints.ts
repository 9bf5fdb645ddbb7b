export type RequestHint =
  | { code: 'unknownWord' | 'misspeltWord' | 'strayWord'; word: string }
  | {
      code:
        | 'numberMissing'
        | 'unitMissing'
        | 'malformedNumber'
        | 'twoNumbers'
        | 'clockTime'
        | 'partsOutOfOrder'
        | 'unitRepeated'
        | 'unlikeParts'
        | 'improperPart'
        | 'unpairedBracket'
        | 'decimalOrThousands'
        | 'joinOrSubtract'
        | 'countOrSize'
        | 'unitOrValuePower'
        | 'twoUnits'
        | 'twoValues';
    };
