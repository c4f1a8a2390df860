import Images from 'lucide-react-native/icons/images';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {IconCircle} from '~/common/IconCircle/IconCircle';
import {
  ColumnScreen,
  useColumnContentStyle,
} from '~/common/Screen/ColumnScreen';
import {Text} from '~/common/Text/Text';
import {Tile, tileStyle} from '~/common/Tile/Tile';
import {useSyncStatus} from '~/components/SyncStatus/useSyncStatus';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {selectAccount} from '~/store/auth/authSlice';
import {tones} from '~/theme';

import {DeleteAccountDialog} from './DeleteAccountDialog';
import {SettingsRow} from './SettingsRow';
import {SignOutDialog} from './SignOutDialog';
import {styles} from './styles';

export const Settings = ({navigation}) => {
  const contentStyle = useColumnContentStyle();
  const email = useSelector(state => selectAccount(state)?.email);
  const syncStatus = useSyncStatus();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <ColumnScreen
      title={t('settings.title')}
      onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={contentStyle}>
        <Tile>
          <View style={styles.account}>
            <IconCircle icon={Mail} tone={tones.accent} size={44} />
            <View style={styles.rowText}>
              <Text variant="caption">{t('settings.signedInAs')}</Text>
              <Text variant="strong">{email}</Text>
            </View>
          </View>
          <Button
            icon={LogOut}
            label={t('settings.signOut')}
            onPress={() => setOpenDialog('signOut')}
          />
        </Tile>
        <View style={tileStyle}>
          <SettingsRow
            icon={syncStatus.icon}
            tone={syncStatus.tone}
            title={t('sync.title')}
            hint={syncStatus.fullLabel}
            onPress={() => navigation.navigate(ROUTES.syncStatus)}
          />
          <View style={styles.divider} />
          <SettingsRow
            icon={Images}
            tone={tones.purple}
            title={t('settings.credits')}
            hint={t('settings.creditsHint')}
            onPress={() => navigation.navigate(ROUTES.credits)}
          />
        </View>
        <View style={tileStyle}>
          <SettingsRow
            icon={Trash}
            tone={tones.red}
            title={t('settings.deleteAccount')}
            hint={t('settings.deleteHint')}
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </View>
      </ScrollView>
      {openDialog === 'signOut' && (
        <SignOutDialog email={email} onClose={closeDialog} />
      )}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog email={email} onClose={closeDialog} />
      )}
    </ColumnScreen>
  );
};
