import type { BreathingPattern, WindDown, WindDownId } from '@/types/rest';

const EVEN_BREATHING: BreathingPattern = { inhaleSeconds: 4, exhaleSeconds: 4 };
const EXTENDED_EXHALE_BREATHING: BreathingPattern = { inhaleSeconds: 3, exhaleSeconds: 5 };
const SLOW_BREATHING: BreathingPattern = { inhaleSeconds: 4, exhaleSeconds: 6 };

export const WIND_DOWNS: Record<WindDownId, WindDown> = {
  slowBreathing: {
    id: 'slowBreathing',
    title: 'Slow breathing',
    occasion: 'for a busy mind',
    durationMinutes: 3,
    steps: [
      {
        text: 'Get comfortable, and let your head rest with its full weight.',
        durationSeconds: 20,
      },
      {
        text: 'Breathe in for four and out for four. If that feels a stretch, your own pace is fine.',
        durationSeconds: 32,
        breathing: EVEN_BREATHING,
      },
      {
        text: 'Now let the out-breath run a little longer, as if you’re cooling a cup of tea.',
        durationSeconds: 30,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Count each breath out, from one to four. If a thought cuts in, start again at one.',
        durationSeconds: 40,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Leave the counting. Feel the air come in cool and go out warm.',
        durationSeconds: 30,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Let your breath find its own pace. Thoughts can come and go without an answer.',
        durationSeconds: 28,
      },
    ],
  },
  letTheDayGo: {
    id: 'letTheDayGo',
    title: 'Let the day go',
    occasion: 'after a hard day',
    durationMinutes: 5,
    steps: [
      {
        text: 'That was a hard one. Lie back. These five minutes are yours.',
        durationSeconds: 20,
      },
      {
        text: 'Breathe in through your nose and sigh it out, like putting down heavy shopping.',
        durationSeconds: 32,
        breathing: EXTENDED_EXHALE_BREATHING,
      },
      {
        text: 'Find one word for how you feel. Cross, flat, sad, worn out: any word will do.',
        durationSeconds: 30,
      },
      {
        text: 'Where has the day ended up? Your jaw, your chest, your stomach? Rest a hand there.',
        durationSeconds: 30,
      },
      {
        text: 'Picture a friend who’d had the day you’ve just had. What would you say to her?',
        durationSeconds: 40,
      },
      {
        text: 'Now say the same to yourself, in the same voice. Use your own name.',
        durationSeconds: 30,
      },
      {
        text: 'If something’s unfinished, picture writing it on a note. Leave the note outside the door.',
        durationSeconds: 35,
      },
      {
        text: 'Look back for one moment that was all right. A hot drink, a kind message, taking your shoes off.',
        durationSeconds: 33,
      },
      {
        text: 'Stay with that moment for three slow breaths.',
        durationSeconds: 30,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'You did what you could with the day you had. It can end here.',
        durationSeconds: 20,
      },
    ],
  },
  headToToe: {
    id: 'headToToe',
    title: 'Head to toe',
    occasion: 'for a tense body',
    durationMinutes: 8,
    steps: [
      {
        text: 'You’ll tense each part gently, then let go. Keep breathing, and skip anything sore or injured.',
        durationSeconds: 25,
      },
      {
        text: 'Prop your phone where you can see it. Uncross your legs and take three slow breaths.',
        durationSeconds: 30,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Raise your eyebrows for a count of five. Let them drop, and feel your forehead smooth out.',
        durationSeconds: 30,
      },
      {
        text: 'Scrunch your eyes and nose for five, then let go. Feel your cheeks soften.',
        durationSeconds: 30,
      },
      {
        text: 'Press your tongue to the roof of your mouth for five. Release, and let your teeth part.',
        durationSeconds: 30,
      },
      {
        text: 'Lift your shoulders towards your ears for five. Let them fall, and notice how far they go.',
        durationSeconds: 35,
      },
      {
        text: 'Draw your shoulder blades together for five. Release, and let your back spread and soften.',
        durationSeconds: 30,
      },
      {
        text: 'Bend your elbows and tighten your upper arms for five. Lower them and let them lie heavy.',
        durationSeconds: 30,
      },
      {
        text: 'Make fists for five. Uncurl one finger at a time, and notice any warmth or tingling.',
        durationSeconds: 30,
      },
      {
        text: 'Halfway. Breathe slowly, and compare your arms with your legs. Do they feel different?',
        durationSeconds: 30,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Tighten your stomach a little for five, still breathing. Then let it go completely soft.',
        durationSeconds: 30,
      },
      {
        text: 'Squeeze your bottom and thighs for five. Release, and let your knees roll where they like.',
        durationSeconds: 30,
      },
      {
        text: 'Draw your toes up towards your shins for five. Let go, and feel your ankles loosen.',
        durationSeconds: 30,
      },
      {
        text: 'Spread your toes wide for five, then let them settle. Your feet are done for the day.',
        durationSeconds: 30,
      },
      {
        text: 'Drift down from head to toe once more. Wherever it’s still tight, linger for one breath out.',
        durationSeconds: 40,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'There’s nothing left to hold up. All of you is supported.',
        durationSeconds: 20,
      },
    ],
  },
  backToSleep: {
    id: 'backToSleep',
    title: 'Back to sleep',
    occasion: 'for waking too soon',
    durationMinutes: 4,
    steps: [
      {
        text: 'Awake again. It happens to everyone. Keep the light low and leave the clock alone.',
        durationSeconds: 20,
      },
      {
        text: 'Straighten the covers and settle the way you usually sleep. Take a few quiet breaths.',
        durationSeconds: 32,
        breathing: EXTENDED_EXHALE_BREATHING,
      },
      {
        text: 'Think of an easy walk you know well. Picture yourself at the very start of it.',
        durationSeconds: 30,
      },
      {
        text: 'Set off slowly. What’s under your feet: pavement, grass, sand?',
        durationSeconds: 35,
      },
      {
        text: 'Notice the ordinary things you pass. A gate. A tree. Someone’s blue front door.',
        durationSeconds: 45,
      },
      {
        text: 'Find somewhere to sit, and listen to the place. If your mind wanders off, let it.',
        durationSeconds: 48,
      },
      {
        text: 'Close your eyes when you like. If you stay wide awake, try sitting somewhere dim until you’re sleepy.',
        durationSeconds: 30,
      },
    ],
  },
  rideTheCraving: {
    id: 'rideTheCraving',
    title: 'Ride the craving',
    occasion: 'for a late urge to snack',
    durationMinutes: 4,
    steps: [
      {
        text: 'Wanting a snack before bed is very ordinary. Let’s see what you need. Eating is always an option.',
        durationSeconds: 20,
      },
      {
        text: 'Empty stomach, shaky, or hours since you ate? That sounds like hunger. Pause here and have some food.',
        durationSeconds: 30,
      },
      {
        text: 'If it’s more of an urge, get curious. Where do you feel it: mouth, chest, restless hands?',
        durationSeconds: 30,
      },
      {
        text: 'Picture it as a wave. How tall is it right now, from one to ten?',
        durationSeconds: 20,
      },
      {
        text: 'Float on it. Rise as you breathe in, and settle as you breathe out. There’s nothing to fight.',
        durationSeconds: 50,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Is anything else in there? Tiredness, boredom, or wanting something that’s just for you?',
        durationSeconds: 35,
      },
      {
        text: 'Look at the wave again. Taller, smaller or the same: any answer is fine.',
        durationSeconds: 25,
      },
      {
        text: 'Choose what sounds kind: a snack, a warm drink or bed. If it’s the snack, sit down and enjoy it.',
        durationSeconds: 30,
      },
    ],
  },
  warmthAndEase: {
    id: 'warmthAndEase',
    title: 'Warmth and ease',
    occasion: 'for cramps, bloating or feeling too warm',
    durationMinutes: 6,
    steps: [
      {
        text: 'It’s hard to settle when your body’s uncomfortable. Start by loosening anything tight at your waist.',
        durationSeconds: 25,
      },
      {
        text: 'If pain is severe, sudden or new for you, get medical advice now. If it keeps returning, tell your doctor.',
        durationSeconds: 20,
      },
      {
        text: 'For cramps, try a covered hot-water bottle. Too warm? Fold back the covers and turn the pillow.',
        durationSeconds: 45,
      },
      {
        text: 'Try lying on your side with a pillow between your knees, or on your back with one under them.',
        durationSeconds: 40,
      },
      {
        text: 'Rest a hand low on your belly. Let it rise as you breathe in, taking all the room it needs.',
        durationSeconds: 40,
        breathing: EVEN_BREATHING,
      },
      {
        text: 'If it feels nice, stroke slow, light circles: up your right side, across, and down your left.',
        durationSeconds: 45,
      },
      {
        text: 'Rock your hips a tiny amount, slower and slower, until they come to rest.',
        durationSeconds: 35,
      },
      {
        text: 'Picture what you’d like most: sun on your lower back, or cool air on your neck. Breathe it in.',
        durationSeconds: 50,
        breathing: SLOW_BREATHING,
      },
      {
        text: 'Find one part of you that feels fine, even a hand or an earlobe. Keep it company for a while.',
        durationSeconds: 35,
      },
      {
        text: 'Shift whenever you need to. Even a little more comfortable is worth having.',
        durationSeconds: 25,
      },
    ],
  },
};
