import Timer from 'lucide-react-native/icons/timer';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Chip} from '~/common/Chip/Chip';
import {FieldMessage} from '~/common/Field/FieldMessage';
import {Input} from '~/common/Field/Input';
import {Text} from '~/common/Text/Text';
import {useNow} from '~/hooks/useNow';
import {t} from '~/localization';
import {formatStopwatch} from '~/localization/formatStopwatch';

import {styles} from './styles';
import {getTimerSec} from './useDurationTimer';

const StopChip = ({timer}) => {
  const time = formatStopwatch(getTimerSec(timer.startMs, useNow()));
  return (
    <Chip
      icon={Timer}
      label={t('abc.runningTimer', {time})}
      style={styles.timer}
      onPress={timer.stop}
    />
  );
};

/** The duration, typed or measured by `timer`, a result of `useDurationTimer`. Typing replaces the timer. */
export const DurationField = ({control, timer}) => {
  const {field, fieldState} = useController({control, name: 'durationSec'});
  return (
    <View style={styles.field}>
      <Text variant="strong">{t('abc.duration')}</Text>
      <View style={styles.chips}>
        <Input
          ref={field.ref}
          label={t('abc.duration')}
          inputMode="numeric"
          value={field.value}
          isInvalid={fieldState.invalid}
          style={styles.durationInput}
          onChangeText={text => {
            timer.cancel();
            field.onChange(text);
          }}
        />
        {timer.startMs === null ? (
          <Chip
            icon={Timer}
            label={t('abc.startTimer')}
            style={styles.timer}
            onPress={timer.start}
          />
        ) : (
          <StopChip timer={timer} />
        )}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
};
