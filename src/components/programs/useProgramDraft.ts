import { useMemo, useState } from 'react';
import { attempt, type Span } from '../../engine/errors';
import { findVariable } from '../../engine/rpl/variables';
import type { Variable } from '../../engine/state';
import { describeProblem } from '../../i18n/problems';
import { editorStrings, nameFaultStrings, programsStrings } from '../../i18n/screens/programs';
import { useAppSelector } from '../../store/hooks';
import { programNameFault, readProgram, writtenSource } from '../../store/programs';
import { selectVariables } from '../../store/selectors';
import { useLocale } from '../ui';

interface Fields {
  readonly name: string;
  readonly source: string;
}

interface Verdict {
  /** What would be stored, if nothing is wrong. */
  readonly program?: Variable;
  readonly nameError?: string;
  readonly sourceError?: string;
  readonly fault?: Span;
}

interface ProgramDraft extends Fields {
  readonly changed: boolean;
  readonly verdict: Verdict;
  change(fields: Partial<Fields>): void;
}

const lineAt = (text: string, offset: number): number => text.slice(0, offset).split('\n').length;

/** A new program, or the one stored as `formerName`, while it is being edited. */
export function useProgramDraft(formerName: string | undefined): ProgramDraft {
  const locale = useLocale();
  const variables = useAppSelector(selectVariables);
  const [former] = useState(() => findVariable(variables, formerName ?? ''));
  const [initial] = useState<Fields>(() => ({ name: former?.name ?? '', source: former ? writtenSource(former) : '' }));
  const [fields, setFields] = useState(initial);
  const { source } = fields;
  const { result, problem } = useMemo(() => attempt(() => readProgram(source)), [source]);

  function judge(): Verdict {
    const name = fields.name.trim();
    const nameFault = programNameFault(name, () => name !== formerName && findVariable(variables, name) !== undefined);
    const nameError = nameFault ? nameFaultStrings[locale][nameFault] : undefined;
    if (source.trim() === '') return { nameError, sourceError: editorStrings[locale].noSource };
    if (problem) {
      const place = problem.span ? `${programsStrings[locale].atLine(lineAt(source, problem.span.start))}: ` : '';
      return { nameError, sourceError: place + describeProblem(problem, locale), fault: problem.span };
    }
    if (nameError) return { nameError };
    const isOnlyRenamed = former && source === initial.source;
    return { program: isOnlyRenamed ? { ...former, name } : { origin: 'user', ...former, ...result, name } };
  }

  return {
    ...fields,
    changed: fields.name !== initial.name || source !== initial.source,
    verdict: judge(),
    change: (changes) => setFields((current) => ({ ...current, ...changes })),
  };
}
