import { router } from 'expo-router';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmCard } from '@/components/ui/ConfirmCard';
import { LevelPicker } from '@/components/ui/LevelPicker';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Stepper } from '@/components/ui/Stepper';
import { STUDY_AID_LINE } from '@/constants/studyAid';
import { DAILY_GOAL } from '@/domain/preferences';
import { localDateOf } from '@/domain/study/localDate';
import { goHome } from '@/hooks/goBack';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { settleDay } from '@/repositories/streak';
import { useUnlocked } from '@/stores/entitlement';
import { savePreferences, usePreferences } from '@/stores/preferences';

import { deleteAllData } from './deleteAllData';
import { ReminderPanel } from './ReminderPanel';

export function SettingsScreen(): ReactElement {
  const unlocked = useUnlocked();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  const [confirming, setConfirming] = useState(false);
  const setGoal = useLocalMutation(async (db, goal: number) => {
    await savePreferences({ dailyGoal: goal });
    // Today's answers may already meet a lower goal.
    await db.write((tx) => settleDay(tx, localDateOf(new Date()), goal));
  });
  const wipe = useLocalMutation(deleteAllData, {
    onSuccess() {
      setConfirming(false);
      goHome();
    },
  });

  return (
    <ScreenFrame title="Settings">
      <Panel>
        <Stepper
          label="Daily goal"
          value={dailyGoal}
          min={DAILY_GOAL.min}
          max={DAILY_GOAL.max}
          step={5}
          onChange={setGoal.mutate}
        />
        <AppText kind="detail" ink="quiet">
          Answers a day that keep your streak going.
        </AppText>
        <Notice tone="bad" message={setGoal.error && 'Your goal could not be saved. Try again.'} />
      </Panel>
      <Panel>
        <LevelPicker />
      </Panel>
      <ReminderPanel />
      <ListRow
        icon={LockKeyholeOpen}
        title="Unlock"
        detail={unlocked ? 'Active' : 'Lift the free limits, or restore a purchase'}
        onPress={() => router.navigate('/paywall')}
      />
      <ListRow
        icon={MessageSquare}
        title="Feedback and bug reports"
        onPress={() => router.navigate('/feedback')}
      />
      <Notice tone="neutral" message={STUDY_AID_LINE} />
      <ActionButton
        look="destructive"
        icon={Trash}
        label="Delete all data"
        onPress={() => setConfirming(true)}
      />
      <ConfirmCard
        visible={confirming}
        title="Delete all data?"
        message="Your protocols, questions, progress, streak, settings and reminder will be removed from this device. This cannot be undone. Your unlock is kept."
        confirmLabel="Delete everything"
        destructive
        busy={wipe.isPending}
        error={wipe.error && `Not everything could be deleted. Try again. ${wipe.error.message}`}
        onConfirm={wipe.mutate}
        onClose={() => setConfirming(false)}
      />
    </ScreenFrame>
  );
}
