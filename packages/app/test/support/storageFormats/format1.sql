BEGIN TRANSACTION;
CREATE TABLE "__drizzle_migrations" (
				id SERIAL PRIMARY KEY,
				hash text NOT NULL,
				created_at numeric
			);
INSERT INTO "__drizzle_migrations" VALUES(NULL,'',1799455985994);
CREATE TABLE `camps` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`marked_at` text NOT NULL
);
INSERT INTO "camps" VALUES(1,32.93,-115.12,'2027-01-09T18:00:00.000Z');
INSERT INTO "camps" VALUES(2,32.94,-115.13,'2027-01-09T18:00:00.000Z');
CREATE TABLE `documents` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
INSERT INTO "documents" VALUES('linkToken','"5c198074-da90-42af-baf2-fcfbd300e4aa"');
INSERT INTO "documents" VALUES('settings','{"units":"metric","offTrackM":80,"vibrate":false,"appearance":"dark","disclaimerAccepted":true}');
INSERT INTO "documents" VALUES('closureAlerts','{"north-algodones-dunes-wilderness":{"alertedAtMs":1799517601000,"updatedAtMs":1799517613000,"isInside":true,"hasExited":false,"hasClearedEdge":false}}');
INSERT INTO "documents" VALUES('rideDraft','{"status":"recording","trackDraftId":"6eaa3c1f-34ce-422b-8700-5c0c10549d08","endReason":null,"timer":{"startedAtMs":1799517610000,"checkpointAtMs":1799517613000,"elapsedMs":3000},"recorder":{"filter":{"isPaused":false,"segmentIndex":0,"lastAcceptedFix":{"lat":33.02,"lon":-115.14978548774575,"t":1799517613000,"altM":102,"speedMps":10,"courseDeg":null,"accuracyM":4},"rejectedFixes":[],"anchorFix":{"lat":33.02,"lon":-115.14978548774575,"t":1799517613000,"altM":102,"speedMps":10,"courseDeg":null,"accuracyM":4},"isAnchorStored":true},"statistics":{"distanceM":19.999999999442693,"movingTimeS":2,"topSpeed":{"lastReadingMps":10,"maxReadingMps":10,"maxDerivedMps":0},"climb":{"completedM":0,"rise":{"valley":{"distanceM":0,"altitudeM":100},"peakAltitudeM":101,"isMonotonic":true,"countedM":0}},"recentPoints":[{"t":1799517611000,"lat":33.02,"lon":-115.15,"altM":100,"speedMps":10,"accuracyM":4,"segmentIndex":0},{"t":1799517612000,"lat":33.02,"lon":-115.14989274387287,"altM":101,"speedMps":10,"accuracyM":4,"segmentIndex":0},{"t":1799517613000,"lat":33.02,"lon":-115.14978548774575,"altM":102,"speedMps":10,"accuracyM":4,"segmentIndex":0}]}}}');
INSERT INTO "documents" VALUES('guidance','{"target":{"type":"track","refId":"c0220925-61b5-40a1-8130-ab8e95056d56","direction":"forward"},"arrivedAtMs":null}');
INSERT INTO "documents" VALUES('followProgress','{"trackId":"c0220925-61b5-40a1-8130-ab8e95056d56","direction":"forward","pointCount":10,"state":{"lastFixTimeMs":1799517613000,"travelDirection":{"anchor":{"lat":33.02,"lon":-115.14978548774575},"bearingDeg":89.99994155249749},"progress":{"alongTrackM":19.999999999442693,"position":{"lat":33.02,"lon":-115.14978548774575},"backwardM":0,"skippedFromM":null},"returnPosition":null,"offTrackAlert":{"outsideSinceMs":null,"isActive":false,"isArmed":true},"isFinishArmed":true,"finishedAtMs":null}}');
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`track_id` text NOT NULL,
	`segment_index` integer NOT NULL,
	`t` integer,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`speed_mps` real,
	`accuracy_m` real
);
INSERT INTO "track_points" VALUES(1,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517601000,33.02,-115.15,100.0,10.0,4.0);
INSERT INTO "track_points" VALUES(2,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517602000,33.02,-1.15149892743872868546e+02,101.0,10.0,4.0);
INSERT INTO "track_points" VALUES(3,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517603000,33.02,-1.15149785487745745624e+02,102.0,10.0,4.0);
INSERT INTO "track_points" VALUES(4,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517604000,33.02,-1.15149678231618608488e+02,103.0,10.0,4.0);
INSERT INTO "track_points" VALUES(5,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517605000,33.02,-1.15149570975491471363e+02,104.0,10.0,4.0);
INSERT INTO "track_points" VALUES(6,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517606000,33.02,-1.15149463719364334227e+02,105.0,10.0,4.0);
INSERT INTO "track_points" VALUES(7,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517607000,33.02,-1.15149356463237211305e+02,106.0,10.0,4.0);
INSERT INTO "track_points" VALUES(8,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517608000,33.02,-1.15149249207110074169e+02,107.0,10.0,4.0);
INSERT INTO "track_points" VALUES(9,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517609000,33.02,-1.15149141950982937033e+02,108.0,10.0,4.0);
INSERT INTO "track_points" VALUES(10,'c0220925-61b5-40a1-8130-ab8e95056d56',0,1799517610000,33.02,-1.15149034694855814111e+02,109.0,10.0,4.0);
INSERT INTO "track_points" VALUES(11,'6eaa3c1f-34ce-422b-8700-5c0c10549d08',0,1799517611000,33.02,-115.15,100.0,10.0,4.0);
INSERT INTO "track_points" VALUES(12,'6eaa3c1f-34ce-422b-8700-5c0c10549d08',0,1799517612000,33.02,-1.15149892743872868546e+02,101.0,10.0,4.0);
INSERT INTO "track_points" VALUES(13,'6eaa3c1f-34ce-422b-8700-5c0c10549d08',0,1799517613000,33.02,-1.15149785487745745624e+02,102.0,10.0,4.0);
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text,
	`ended_at` text,
	`distance_m` real NOT NULL,
	`moving_time_s` real,
	`top_speed_mps` real,
	`climb_m` real,
	`outline` text NOT NULL
);
INSERT INTO "tracks" VALUES('c0220925-61b5-40a1-8130-ab8e95056d56','Morning ride','phone','2027-01-09T18:00:01.000Z','2027-01-09T18:00:10.000Z',8.99999999994795416534e+01,9.0,10.0,8.0,'[{"lat":33.02,"lon":-115.15},{"lat":33.02,"lon":-115.14989},{"lat":33.02,"lon":-115.14979},{"lat":33.02,"lon":-115.14968},{"lat":33.02,"lon":-115.14957},{"lat":33.02,"lon":-115.14946},{"lat":33.02,"lon":-115.14936},{"lat":33.02,"lon":-115.14925},{"lat":33.02,"lon":-115.14914},{"lat":33.02,"lon":-115.14903}]');
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`color` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
INSERT INTO "waypoints" VALUES('e19eeb66-0be7-4114-8d46-f5fb51c99862','Lunch 🌮','Don''t forget <shade> & ice','red',32.96,-115.1,'2027-01-09T18:00:00.000Z','2027-01-09T18:00:00.000Z');
CREATE INDEX `track_points_track_id` ON `track_points` (`track_id`);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('camps',2);
COMMIT;
