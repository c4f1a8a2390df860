import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {FormScrollView, KeyboardFrame} from '~/common/Screen/KeyboardFrame';
import {useLayout} from '~/hooks/useLayout';
import {selectExpiredEmail} from '~/store/auth/authSlice';

import {BrandPanel} from './BrandPanel';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {styles} from './styles';

export const SignIn = () => {
  const {hasTwoPanes} = useLayout();
  const insets = useSafeAreaInsets();
  const expiredEmail = useSelector(selectExpiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeStep = sentEmail => {
    setEmail(sentEmail);
    setIsCodeSent(true);
  };

  return (
    <KeyboardFrame>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <FormScrollView
        bounces={false}

        contentContainerStyle={[
          styles.content,
          hasTwoPanes && styles.twoPanes,
        ]}>
        <BrandPanel />
        <View
          style={[
            styles.formPane,
            hasTwoPanes && styles.pane,
            {marginBottom: insets.bottom},
          ]}>
          <View style={styles.form}>
            {isCodeSent ? (
              <CodeStep
                email={email}
                onChangeEmail={() => setIsCodeSent(false)}
              />
            ) : (
              <EmailStep
                initialEmail={email}
                hasExpired={expiredEmail !== null}
                onCodeSent={showCodeStep}
              />
            )}
          </View>
        </View>
      </FormScrollView>
    </KeyboardFrame>
  );
};
