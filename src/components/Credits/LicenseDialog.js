import ExternalLink from 'lucide-react-native/icons/external-link';
import {Linking, View} from 'react-native';

import {Dialog} from '~/common/Overlay/Dialog';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {splitParagraphs} from '~/services/credits';
import {sizes} from '~/theme';
import {showErrorToast} from '~/utils/toast';

import {CreditRow} from './CreditRow';

const openLink = url =>
  Linking.openURL(url).catch(() => showErrorToast(t('credits.linkFailed')));

/** The links and license text of `credit`. A collection links to each of its `items`. */
export const LicenseDialog = ({credit, onClose}) => (
  <Dialog title={credit.name} maxWidth={sizes.form} onClose={onClose}>
    {credit.url && (
      <View>
        {(credit.items ?? [credit]).map(source => (
          <CreditRow
            key={source.url}
            role="link"
            credit={source}
            icon={ExternalLink}
            onPress={() => openLink(source.url)}
          />
        ))}
      </View>
    )}
    {splitParagraphs(credit.licenseText).map((paragraph, index) => (
      <Text key={index} variant="caption">
        {paragraph}
      </Text>
    ))}
  </Dialog>
);
