import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { Span } from '../../engine/errors';
import { commonStrings } from '../../i18n/screens/common';
import { editorStrings, programsStrings } from '../../i18n/screens/programs';
import { saveProgram } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../navigation/routes';
import { Button, Dialog, Screen, Text, TextField, useStrings, useToast } from '../ui';
import { SourceField } from './SourceField';
import { SymbolBar } from './SymbolBar';
import { useProgramDraft } from './useProgramDraft';

export function ProgramEditorScreen({ navigation, route }: ScreenProps<'ProgramEditor'>): ReactElement {
  const formerName = route.params.name;
  const strings = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const { create } = useStrings(programsStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { name, source, changed, verdict, change } = useProgramDraft(formerName);
  const sourceField = useRef<TextInput>(null);
  const selection = useRef<Span>({ start: source.length, end: source.length });
  // The cursor is steered only just after a symbol is inserted. Steering it while a person types makes it jump.
  const [steeredCursor, setSteeredCursor] = useState<Span>();
  // Faults show from the first try at saving, since a half-written program always has some.
  const [stage, setStage] = useState<'writing' | 'mending' | 'saved'>('writing');
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const { nameError, sourceError, fault } = stage === 'mending' ? verdict : {};

  usePreventRemove(changed && stage !== 'saved', ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  function save(): void {
    setLeaving(null);
    setStage(verdict.program ? 'saved' : 'mending');
    if (!verdict.program) return;
    dispatch(saveProgram(verdict.program, formerName));
    toast(strings.saved(verdict.program.name));
  }

  function discard(way: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(way);
  }

  function insert(before: string, after: string): void {
    const { start, end } = selection.current;
    const head = source.slice(0, start) + before + (after ? source.slice(start, end) : '');
    change({ source: head + after + source.slice(end) });
    selection.current = { start: head.length, end: head.length };
    setSteeredCursor(selection.current);
    sourceField.current?.focus();
  }

  const footer = (
    <>
      {sourceError && (
        <Text role="alert" variant="caption" color="mark">
          {sourceError}
        </Text>
      )}
      <SymbolBar onInsert={insert} />
    </>
  );
  return (
    <Screen
      title={formerName ? strings.title : create}
      actions={<Button kind="primary" label={common.save} onPress={save} />}
      footer={footer}
    >
      <TextField
        mono
        label={strings.name}
        value={name}
        error={nameError}
        returnKeyType="next"
        onSubmitEditing={() => sourceField.current?.focus()}
        onChangeText={(text) => change({ name: text })}
      />
      <SourceField
        ref={sourceField}
        label={strings.source}
        placeholder={strings.sample}
        value={source}
        fault={fault}
        selection={steeredCursor}
        onSelectionChange={({ nativeEvent }) => {
          setSteeredCursor(undefined);
          selection.current = nativeEvent.selection;
        }}
        onChangeText={(text) => {
          setSteeredCursor(undefined);
          change({ source: text });
        }}
      />
      <Text variant="caption" color="dim">
        {strings.tip}
      </Text>
      {leaving && (
        <Dialog
          title={strings.leaveTitle}
          message={strings.leaveMessage}
          onClose={() => setLeaving(null)}
          actions={[
            { label: strings.discard, kind: 'plain', onPress: () => discard(leaving) },
            { label: strings.keepEditing, onPress: () => setLeaving(null) },
            { label: common.save, kind: 'primary', onPress: save },
          ]}
        />
      )}
    </Screen>
  );
}
