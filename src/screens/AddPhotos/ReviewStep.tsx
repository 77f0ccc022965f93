import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Notice } from '../../components/Notice';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ZoomablePhotoImage } from '../../components/photos/ZoomablePhotoImage';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { useCurrentUser } from '../../hooks/useSession';
import type { DraftPhoto } from '../../services/photos/draftRecords';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { CaptionField } from './CaptionField';
import { describeFailure, describeRestriction } from './draftText';
import { FailureNotice } from './FailureNotice';
import { ReviewAction } from './ReviewAction';
import { ReviewStrip } from './ReviewStrip';
import type { DraftFlow } from './useDraftFlow';

interface ReviewStepProps {
  flow: DraftFlow;
  index: number;
  onIndexChange: (index: number) => void;
  onAttach: () => void;
  onOpenLibrary: () => void;
}

export function ReviewStep({
  flow,
  index,
  onIndexChange,
  onAttach,
  onOpenLibrary,
}: ReviewStepProps) {
  const { editor, drafts, report, activity, failure } = flow;
  const styles = useStyles(createStyles);
  const contentStyle = useScrollContentStyle();
  const restriction = describeRestriction(report, useCurrentUser(), drafts.length);
  const draft = drafts[index];
  const isAttaching = activity?.type === 'attach';
  const isEditable = draft !== undefined && !activity;

  const renderDraft = (pageDraft: DraftPhoto, isCurrent: boolean) => (
    <>
      <PhotoImage uri={editor.getDraftUri(pageDraft)} resizeMode="contain" />
      {isCurrent && !activity && <ZoomablePhotoImage uri={editor.getDraftUri(pageDraft)} />}
    </>
  );

  return (
    <ScreenLayout>
      <NavigationHeader
        title="Review photos"
        subtitle={isEditable ? `${index + 1} of ${drafts.length}` : undefined}
        actions={
          isEditable && (
            <IconButton
              icon="trash-can"
              label="Delete photo"
              onPress={() => void editor.deleteDrafts([draft])}
            />
          )
        }
      />
      {/* Only this part shrinks for the keyboard, so the caption stays visible. */}
      <View style={styles.body}>
        {draft && (
          <View style={styles.preview}>
            <PhotoPager
              photos={drafts}
              index={index}
              currentUri={editor.getDraftUri(draft)}
              onIndexChange={onIndexChange}
              renderPhoto={renderDraft}
            />
          </View>
        )}
        {!draft && activity?.type === 'import' && (
          <SkeletonGroup style={styles.preview}>
            <Skeleton flex={1} height={0} borderRadius={0} />
          </SkeletonGroup>
        )}
        {drafts.length > 1 && !isAttaching && (
          <ReviewStrip
            editor={editor}
            drafts={drafts}
            selectedIndex={index}
            onSelect={onIndexChange}
          />
        )}
        {!draft && !activity && failure && (
          <EmptyState
            icon="triangle-exclamation"
            tone="warning"
            title="No photos added"
            message={describeFailure(failure)}
            action={{ label: 'Choose again', onPress: onOpenLibrary }}
          />
        )}
      </View>
      <View style={[contentStyle, styles.footer]}>
        {draft && (
          <CaptionField
            key={draft.id}
            initialCaption={draft.caption}
            isReadOnly={isAttaching}
            onChange={caption => void editor.saveCaption(draft.id, caption)}
          />
        )}
        {isEditable && failure && <FailureNotice failure={failure} />}
        {isEditable && restriction !== null && (
          <Notice icon="circle-info" tone="warning" message={restriction} />
        )}
        <ReviewAction flow={flow} onAttach={onAttach} />
      </View>
    </ScreenLayout>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    body: { flex: 1, overflow: 'hidden' },
    preview: {
      flex: 1,
      marginHorizontal: spacing.lg,
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    footer: { gap: spacing.md, paddingTop: spacing.md },
  });
