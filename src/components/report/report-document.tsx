import { format } from 'date-fns';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberedList } from '@/components/counselor/numbered-list';
import { SkillDetails } from '@/components/counselor/skill-details';
import type { ReportContent } from '@/components/report/report-content';
import { SceneView } from '@/components/scene/scene-view';
import { Card } from '@/components/ui/card';
import { Pictogram } from '@/components/ui/pictogram';
import { Text } from '@/components/ui/text';
import type { PictogramName } from '@/constants/pictogram-images';
import { radii, spacing } from '@/constants/theme';
import { domains, skillCategories } from '@/data/sel-catalog';
import { getCoverScene } from '@/utils/stories';

interface ReportCardProps {
  pictogram: PictogramName;
  overline?: string;
  title: string;
}

function ReportCard({ pictogram, overline, title, children }: PropsWithChildren<ReportCardProps>) {
  return (
    <Card>
      <View style={styles.heading}>
        <Pictogram name={pictogram} />
        <View style={styles.fill}>
          {overline && (
            <Text variant="caption" color="mutedText">
              {overline}
            </Text>
          )}
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** The on-screen twin of the PDF: the same text in the same order. */
export function ReportDocument({ content }: { content: ReportContent }) {
  const { firstName, sessionDate, theme, skill, summary, questions, homeTip, story } = content;
  const coverScene = getCoverScene(story);

  return (
    <>
      <Card isFlush>
        {coverScene && <SceneView scene={coverScene} heroes={story.heroes} style={styles.scene} />}
        <View style={styles.cover}>
          <Text role="heading" aria-level={2} variant="storyTitle">
            For {firstName}’s family
          </Text>
          <Text variant="caption" color="mutedText">
            Session of {format(sessionDate, 'MMMM d, yyyy')}
          </Text>
        </View>
      </Card>
      <ReportCard
        pictogram={theme ? domains[theme.domain].pictogram : 'star'}
        overline={theme && 'Theme'}
        title={theme?.title ?? 'What we worked on'}
      >
        <Text>{summary}</Text>
      </ReportCard>
      {skill && (
        <ReportCard
          pictogram={skillCategories[skill.category].pictogram}
          overline="Coping skill"
          title={skill.title}
        >
          <SkillDetails skill={skill} />
        </ReportCard>
      )}
      <ReportCard pictogram="speech-balloon" title="Talk about it together">
        <NumberedList items={questions} />
      </ReportCard>
      <ReportCard pictogram="house" title="Try this at home">
        <Text>{homeTip}</Text>
      </ReportCard>
      <ReportCard pictogram="open-book" overline="The story" title={story.title}>
        {story.pages.map((page, index) => (
          <View key={index} style={styles.page}>
            {story.scenes[index] && (
              <SceneView scene={story.scenes[index]} heroes={story.heroes} style={styles.picture} />
            )}
            <Text>{page}</Text>
          </View>
        ))}
      </ReportCard>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scene: { aspectRatio: 2 },
  cover: { gap: 2, padding: spacing.lg },
  page: { gap: spacing.sm },
  picture: { aspectRatio: 1.8, borderRadius: radii.sm },
});
