import type { ReactElement } from 'react';
import type { Block } from '../../content/manual/chapter';
import { LIMITS, type Limit } from '../../engine/limits';
import { limitText } from '../../i18n/hints/core';
import { Card, Text, useLocale } from '../ui';
import { Figure } from './Figure';
import { FormCard, KeysCard, LinesCard } from './SumCards';
import { Caution, Heading, Paragraph, Points } from './Writing';

export function BlockView({ block }: { block: Block }): ReactElement {
  const locale = useLocale();
  switch (block.type) {
    case 'heading':
      return <Heading text={block.text} />;
    case 'text':
      return <Paragraph text={block.text} />;
    case 'caution':
      return <Caution text={block.text} />;
    case 'points':
      return <Points points={block.points} />;
    case 'limits':
      return <Points points={(Object.keys(LIMITS) as Limit[]).map((limit) => limitText(limit, locale))} />;
    case 'module':
      return (
        <Card>
          <Text selectable variant="mono">
            {block.text}
          </Text>
        </Card>
      );
    case 'keys':
      return <KeysCard block={block} />;
    case 'lines':
      return <LinesCard block={block} />;
    case 'form':
      return <FormCard block={block} />;
    default:
      return <Figure block={block} />;
  }
}
