import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {FixtureCard} from '../../components/FixtureCard';
import {hasLoadFailed, LoadFallback} from '../../components/LoadFallback';
import {TicketsSkeleton} from '../../components/TicketsSkeleton';
import {useBottomInset} from '../../components/useBottomInset';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useWindowClass} from '../../components/useWindowClass';
import {useMonthPlans, usePlans} from '../../hooks/games/usePlans';
import {invalidateRoots} from '../../hooks/queryKeys';
import {useScheduleStore} from '../../store/schedule';
import {getJstToday, type IsoDate} from '../../utils/dates';
import {getMonthEnd, getMonthStart} from '../../utils/months';
import {getLastSelectableDate} from '../../validation/game';
import {DayCompanions} from '../recruitments/components/DayCompanions';
import {DayGames} from './components/DayGames';
import {MonthCalendar} from './components/MonthCalendar';
import {NoPlansCard} from './components/NoPlansCard';
import {PlanDetails} from './components/PlanDetails';
import {PlanTags} from './components/PlanTags';
import {SectionHeading} from './components/SectionHeading';

/** The offset of the calendar's weekday row in the scrolled content. */
const WEEKDAY_ROW_OFFSET = 72;

export function SchedulePane(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const {isShort} = useWindowClass();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(() =>
    invalidateRoots('plans', 'fixtures', 'recruitments'),
  );
  const {selectedDate: chosenDate, selectDate} = useScheduleStore();

  const today = getJstToday();
  const upcomingPlans = usePlans().data?.filter(
    plan => plan.game.date >= today,
  );
  const nextPlanInMonth = upcomingPlans?.find(
    plan => plan.game.date <= getMonthEnd(today),
  );
  const selectedDate = chosenDate ?? nextPlanInMonth?.game.date ?? today;
  const monthQuery = useMonthPlans(selectedDate);
  const selectedPlan = monthQuery.data?.find(
    plan => plan.game.date === selectedDate,
  );
  const otherPlans = upcomingPlans?.filter(plan => plan !== selectedPlan) ?? [];
  const isFirstAttempt = monthQuery.isLoading && !hasLoadFailed(monthQuery);
  const loadFallback = monthQuery.data === undefined && (
    <LoadFallback query={monthQuery} skeleton={<TicketsSkeleton />} isCompact />
  );

  function addPlan(): void {
    const isSelectable =
      selectedDate >= today && selectedDate <= getLastSelectableDate();
    navigation.navigate('PlanForm', {
      date: isSelectable && !selectedPlan ? selectedDate : today,
    });
  }

  function selectCalendarDate(date: IsoDate): void {
    selectDate(date);
    // The calendar fills a short window, which would hide the effect of pressing a day.
    if (isShort && getMonthStart(date) === getMonthStart(selectedDate)) {
      scrollRef.current?.scrollTo({y: WEEKDAY_ROW_OFFSET});
    }
  }

  function showPlan(date: IsoDate): void {
    selectDate(date);
    scrollRef.current?.scrollTo({y: 0});
  }

  return (
    <ScrollView ref={scrollRef} refreshControl={refreshControl}>
      <View
        className="gap-3 px-gutter pt-4"
        style={{paddingBottom: bottomInset}}>
        {/* A failure goes above the calendar, which would otherwise read as a month without plans. */}
        {!isFirstAttempt && loadFallback}
        <MonthCalendar
          selectedDate={selectedDate}
          plans={monthQuery.data ?? []}
          onSelect={selectCalendarDate}
          onAddPlan={addPlan}
        />
        {isFirstAttempt && loadFallback}
        {selectedPlan && (
          <PlanDetails key={selectedPlan.id} plan={selectedPlan} />
        )}
        {!selectedPlan && <DayCompanions date={selectedDate} />}
        {upcomingPlans?.length === 0 && <NoPlansCard onPress={addPlan} />}
        {monthQuery.data && !selectedPlan && <DayGames date={selectedDate} />}

        {otherPlans.length > 0 && (
          <SectionHeading title={t('games.schedule.upcoming')} />
        )}
        {otherPlans.map(plan => (
          <FixtureCard
            key={plan.id}
            game={plan.game}
            onPress={() => showPlan(plan.game.date)}>
            <PlanTags plan={plan} />
          </FixtureCard>
        ))}
      </View>
    </ScrollView>
  );
}
