import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {FieldScrollContext} from '~/common/Field/FieldScrollContext';
import {DiscardDialog} from '~/common/Overlay/DiscardDialog';
import {FormScrollView, KeyboardFrame} from '~/common/Screen/KeyboardFrame';
import {Screen} from '~/common/Screen/Screen';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {useDeferredSignOut} from '~/hooks/useDeferredSignOut';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {sizes, spacing} from '~/theme';

const ASIDE_WIDTH = 440;
const FIELD_SCROLL_MARGIN = 96;

/**
 * A full-screen form with Save in its header. `onSave(values)` resolves to {isSuccess}, as `useCommand` does,
 * and success goes back. Leaving with unsaved changes asks first, unless `isClosing` says that the record was deleted.
 * `aside` stays in view beside the scrolling fields, and `isBusy` disables Save.
 */
export const FormScreen = ({
  title,
  subtitle,
  form,
  onSave,
  isClosing = false,
  isBusy = false,
  aside,
  maxWidth = sizes.form,
  children,
}) => {
  const navigation = useNavigation();
  const {gutter} = useLayout();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const scrollRef = useRef(null);
  const fieldsRef = useRef(null);
  const isFinished = isSaved || isClosing;

  useDeferredSignOut();
  usePreventRemove(isDirty && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const scrollToField = useCallback(
    (view, control) => {
      // A field with another `control` belongs to a sheet, outside the scroll view.
      if (control === form.control) {
        view.measureLayout(fieldsRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - FIELD_SCROLL_MARGIN),
          }),
        );
      }
    },
    [form.control],
  );
  const submitForm = form.handleSubmit(async values =>
    setIsSaved((await onSave(values)).isSuccess),
  );
  const asideWidth = aside ? ASIDE_WIDTH : 0;
  const column = [
    styles.column,
    {maxWidth: maxWidth + asideWidth + 2 * gutter},
  ];

  return (
    <KeyboardFrame>
      <Screen>
        <View style={column}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={() => navigation.goBack()}>
            <Button
              variant="primary"
              label={t('common.save')}
              disabled={isBusy}
              isLoading={isSubmitting || isSaved}
              style={styles.save}
              onPress={submitForm}
            />
          </ScreenHeader>
        </View>
        <View style={[styles.body, aside && column]}>
          <FormScrollView ref={scrollRef} style={styles.scroll}>
            <View
              ref={fieldsRef}
              style={[column, styles.fields, {paddingHorizontal: gutter}]}>
              <FieldScrollContext value={scrollToField}>
                {children}
              </FieldScrollContext>
            </View>
          </FormScrollView>
          {aside && (
            <View style={[styles.aside, {paddingRight: gutter}]}>{aside}</View>
          )}
        </View>
      </Screen>
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </KeyboardFrame>
  );
};

const styles = StyleSheet.create({
  column: {width: '100%', alignSelf: 'center'},
  body: {flex: 1, flexDirection: 'row'},
  scroll: {flex: 1},
  aside: {width: ASIDE_WIDTH},
  fields: {paddingBottom: spacing.xl, gap: spacing.lg},
  save: {minWidth: 88},
});
