CREATE TABLE `activeSessions` (
	`id` integer PRIMARY KEY NOT NULL,
	`walk` text,
	`workout` text
);
--> statement-breakpoint
CREATE TABLE `analysisCounts` (
	`date` text PRIMARY KEY NOT NULL,
	`analysisCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checkIns` (
	`date` text PRIMARY KEY NOT NULL,
	`hunger` integer NOT NULL,
	`energy` integer NOT NULL,
	`sleepQuality` integer NOT NULL,
	`sleepHours` real NOT NULL,
	`schedule` text NOT NULL,
	`period` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completions` (
	`date` text NOT NULL,
	`actionId` text NOT NULL,
	`text` text NOT NULL,
	`isPriority` integer NOT NULL,
	PRIMARY KEY(`date`, `actionId`)
);
--> statement-breakpoint
CREATE TABLE `dayPlans` (
	`date` text PRIMARY KEY NOT NULL,
	`priorityId` text NOT NULL,
	`priorityAction` text NOT NULL,
	`priorityType` text NOT NULL,
	`priorityReason` text NOT NULL,
	`priorityDetails` text NOT NULL,
	`items` text NOT NULL,
	`factors` text NOT NULL,
	`weeklyFocusId` text NOT NULL,
	`isRestart` integer NOT NULL,
	`planningTime` text NOT NULL,
	`generatedAt` text NOT NULL,
	`inputsHash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`expiresAt` text,
	`checkedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mealAnalyses` (
	`id` text PRIMARY KEY NOT NULL,
	`takenAt` text NOT NULL,
	`suggestion` text NOT NULL,
	`reason` text NOT NULL,
	`photoUri` text,
	`saved` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mealAnalysesByTakenAt` ON `mealAnalyses` (`takenAt`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`startDate` text NOT NULL,
	`currentDate` text NOT NULL,
	`stage` text NOT NULL,
	`stageStartedAt` text NOT NULL,
	`weeklyLossRate` real NOT NULL,
	`weeklyTargetKg` real NOT NULL,
	`targetWeekStart` text,
	`calorieGuidance` text NOT NULL,
	`sessionsPerWeek` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`areRemindersPaused` integer NOT NULL,
	`isBedtimeOfferDismissed` integer NOT NULL,
	`isToneEnabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `priorityChoices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`actionId` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `priorityChoicesByDate` ON `priorityChoices` (`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`heightUnit` text NOT NULL,
	`heightCm` real NOT NULL,
	`startWeightKg` real NOT NULL,
	`goalWeightKg` real NOT NULL,
	`wakeTime` text NOT NULL,
	`bedTime` text NOT NULL,
	`trainingDaysPerWeek` integer NOT NULL,
	`trainingWeekdays` text NOT NULL,
	`equipment` text NOT NULL,
	`floorWork` integer NOT NULL,
	`cycleEnabled` integer NOT NULL,
	`lastPeriodStart` text,
	`cycleLengthDays` integer,
	`bodyPatterns` text NOT NULL,
	`disclaimerAcceptedAt` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`label` text NOT NULL,
	`destination` text NOT NULL,
	`enabled` integer NOT NULL,
	`notificationIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stageChanges` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`fromStage` text NOT NULL,
	`toStage` text NOT NULL,
	`cause` text NOT NULL,
	`dueDate` text NOT NULL,
	`isAcknowledged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trendPoints` (
	`date` text PRIMARY KEY NOT NULL,
	`weightKg` real NOT NULL,
	`trendKg` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weeklyReviews` (
	`weekStart` text PRIMARY KEY NOT NULL,
	`effectiveWeekStart` text,
	`wasLocked` integer NOT NULL,
	`trendDeltaKg` real,
	`openedDayCount` integer NOT NULL,
	`completedPriorityCount` integer NOT NULL,
	`adherencePct` integer NOT NULL,
	`avgHunger` real,
	`avgEnergy` real,
	`avgSleep` real,
	`headline` text NOT NULL,
	`adjustmentKind` text NOT NULL,
	`adjustment` text NOT NULL,
	`explanation` text NOT NULL,
	`weeklyFocusId` text NOT NULL,
	`stageChange` text
);
--> statement-breakpoint
CREATE TABLE `weightEntries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`weightKg` real NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weightEntriesByDate` ON `weightEntries` (`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `workoutLogs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`sessionId` text NOT NULL,
	`sessionIndex` integer NOT NULL,
	`name` text NOT NULL,
	`exercises` text NOT NULL,
	`completed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workoutLogsByDate` ON `workoutLogs` (`date`);