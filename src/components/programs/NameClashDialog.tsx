import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../i18n/screens/common';
import { clashStrings, nameFaultStrings } from '../../i18n/screens/programs';
import { freeName, programNameFault } from '../../store/programs';
import type { Clash } from '../../store/thunks/programs';
import { Dialog, Text, TextField, useStrings } from '../ui';
import { CheckRow } from './CheckRow';
import { SourcePreview } from './SourcePreview';

const COMPARED_LENGTH = 120;

export interface ClashAnswer {
  readonly choice: 'skip' | 'overwrite' | 'rename';
  readonly otherName: string;
  /** The same choice goes for every later clash. */
  readonly forOthers: boolean;
}

interface NameClashDialogProps {
  clash: Clash;
  onAnswer: (answer: ClashAnswer) => void;
}

/** It stays open from one clash to the next, since iOS drops a dialog that opens while another closes. */
export function NameClashDialog({ clash, onAnswer }: NameClashDialogProps): ReactElement {
  const strings = useStrings(clashStrings);
  const faults = useStrings(nameFaultStrings);
  const { cancel } = useStrings(commonStrings);
  const [typed, setTyped] = useState<{ clash: Clash; name: string }>();
  const [forOthers, setForOthers] = useState(false);
  const { arriving, others, isTaken } = clash;
  const name = typed?.clash === clash ? typed.name : freeName(arriving.name, isTaken);
  const otherName = name.trim();
  const fault = programNameFault(otherName, isTaken);
  const answer = (choice: ClashAnswer['choice']) => () => onAnswer({ choice, otherName, forOthers });
  return (
    <Dialog
      title={strings.title(arriving.name)}
      message={strings.message}
      onClose={() => onAnswer({ choice: 'skip', otherName, forOthers: true })}
      actions={[
        { label: arriving.origin === 'import' ? strings.skip : cancel, kind: 'plain', onPress: answer('skip') },
        { label: strings.overwrite, onPress: answer('overwrite') },
        { label: strings.rename, kind: 'primary', disabled: fault !== null, onPress: answer('rename') },
      ]}
    >
      {(['standing', 'arriving'] as const).map((side) => (
        <View key={side}>
          <Text variant="label" color="dim">
            {strings[side]}
          </Text>
          <SourcePreview value={clash[side].value} length={COMPARED_LENGTH} />
        </View>
      ))}
      <TextField
        mono
        label={strings.otherName}
        value={name}
        error={fault && faults[fault]}
        onChangeText={(text) => setTyped({ clash, name: text })}
      />
      {others > 0 && (
        <CheckRow title={strings.forOthers(others)} checked={forOthers} onPress={() => setForOthers(!forOthers)} />
      )}
    </Dialog>
  );
}
