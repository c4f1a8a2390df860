import {ChildTabScreen} from '~/components/ChildHome/ChildTabScreen';
import {t} from '~/localization';

export const ProgramStack = () => (
  <ChildTabScreen title={t('childHome.tabs.Program')} />
);
