import {LIMITS} from '@heemfolio/contract';
import {View} from 'react-native';
import type {Writing} from '../../hooks/useWriting';
import {IconButton} from '../ui/IconButton';
import {TextField} from '../ui/TextField';

interface ThreadComposerProps {
  writing: Writing;
  label: string;
  sendLabel: string;
}

export function ThreadComposer({writing, label, sendLabel}: ThreadComposerProps) {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <TextField
        multiline
        compact
        hideLabel
        label={label}
        placeholder={label}
        maxLength={LIMITS.messageLength}
        value={writing.text}
        error={writing.error}
        onChangeText={writing.setText}
        className="flex-1"
      />
      <IconButton
        icon="send"
        tone="navy"
        label={sendLabel}
        disabled={!writing.canSend}
        onPress={writing.send}
      />
    </View>
  );
}
