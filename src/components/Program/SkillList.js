import {useMemo} from 'react';
import {SectionList} from 'react-native';

import {Heading} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {useOpenSkill} from '~/hooks/useOpenSkill';
import {groupProgramByDomain} from '~/services/program';

import {ProgramNotices} from './ProgramNotices';
import {SkillTile} from './SkillTile';
import {styles} from './styles';

const getEntryKey = ({skill}) => skill.id;

const renderSectionHeader = ({section}) => (
  <Heading style={styles.domain}>{section.key}</Heading>
);

export const SkillList = ({program, selectedSkillId}) => {
  const {gutter} = useLayout();
  const openSkill = useOpenSkill();
  const sections = useMemo(
    () =>
      groupProgramByDomain(program).map(({domain, entries}) => ({
        key: domain,
        data: entries,
      })),
    [program],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={getEntryKey}
      initialNumToRender={12}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      style={styles.fill}
      contentContainerStyle={[styles.listContent, {paddingHorizontal: gutter}]}
      ListHeaderComponent={<ProgramNotices program={program} />}
      renderSectionHeader={renderSectionHeader}
      renderItem={({item}) => (
        <SkillTile
          {...item}
          isSelected={item.skill.id === selectedSkillId}
          onOpen={openSkill}
        />
      )}
    />
  );
};
