ages: older
best_ages: { min: 9, max: 14 }
gentle: true
structure: time loop
tones: [curious, funny]
needs: [switch, celebrate]
topics: [time travel, parties, fairs]
title: "{hero} and the Ninth Saturday in a Row"
refrain: There’s more ahead
feat: stopped a time loop
departure:
  simple: |
    Then time gave a hiccup.
    It dropped {party} in {land}.
  rich: |
    Just then, time gave a small hiccup, like a song that skips.
    + It is not a thing you expect time to do, and it seemed embarrassed.
    [friend] It dropped {hero} in {land}, next to {their} puzzled friend {friend}.
    [else] When it caught up, the room had gone and {land} was there instead.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: happy, prop: balloon }
    simple: |
      {hero} loved {companion} the {companion.kind}’s big fair.
      But that night, the same day began again!
      Only {hero} noticed, yet {companion} said, “Welcome back.”
      + This went on for eight Saturdays.
    rich: |
      It was Saturday, the day of the big fair.
      {a companion.kind} named {companion} was in charge, and enjoying every minute.
      [color] {hero} found games, a band and flags in just the right shade of {favorite}.
      [toy] {hero} found games, a band and a prize that looked just like {favorite}.
      [pet] {hero} found games, a band and a pet show, which {favorite} won.
      [favorite] {hero} found games, a band and a whole stall devoted to {favorite}.
      [else] {hero} found games, a band and all the {food} anyone could eat.
      Then the clock struck ten, and it was Saturday morning all over.
      The {crowd} put up the same flags and remembered nothing.
      + The same balloon got away from the same {local}, who was just as shocked.
      “Welcome back,” said {companion} brightly, “and what a day we have planned!”
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: trophy }
    simple: |
      At first, {hero} did not mind at all.
      [team] {partners} learned to win each game.
      [else] {they} learned how to win each game.
      But even good jokes get old.
      + So does a prize.
    rich: |
      To be fair, the first few Saturdays were the best of {hero}’s life.
      [team] {partners} learned which cup hid the prize and won it every time.
      [friend] {friend} learned which cup hid the prize and won it every time.
      [else] {they} learned which cup hid the prize and won it every time.
      By the fourth, {hero} could mouth each joke along with the clown.
      By the fifth, the {food} had begun to taste like homework.
      + It is hard to enjoy a surprise party that you could draw from memory.
      + Only {companion} still clapped at everything, a little louder each time.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, prop: cake }
    simple: |
      Did the day need to go right?
      {hero} fixed each spill and saved the cake.
      [team] {partners} helped, but the day still came back.
      [else] It was perfect, but it still came back.
    rich: |
      In books, a day like this repeats until somebody gets it right.
      So {hero} made a list of every spill, trip and lost hat, with times.
      [team] {partners} took the morning shift and caught eleven things in a row.
      [else]
      At noon {they} saved the cake, and at three {they} saved the tuba.
      It was a flawless day, from start to finish.
      At ten, it was thrown out like all the rest.
      + Nobody even said thanks, since nobody knows about a cake that did not fall.
      + The books, it seemed, had been written by people who had never tried it.
  - length: long
    scene: { place: 2, pose: think, mood: surprised, companion: worried, prop: letter }
    simple: |
      {hero} found a box marked “Sunday.”
      [team] {partners} tried to peek in.
      [else]
      “Just junk,” said {companion}, sitting on it.
      + Next time round, the box was gone.
    rich: |
      Behind the stalls at {place2}, {hero} came across a crate marked FOR SUNDAY.
      [team] {partners} lifted the lid and saw brooms, trash bags and a CLOSED sign.
      [else] It held six brooms, some trash bags and a sign that said CLOSED.
      “Nobody needs to look at that,” said {companion}, shutting it fast.
      The next time Saturday came around, the crate was hidden under {a cover}.
      + That was strange, because nothing else in the day had ever moved an inch.
      + Even the crumbs landed in the same places.
  - length: short
    scene: { place: 3, pose: think, mood: frustrated, prop: bell }
    simple: |
      [team] {partners} helped {hero} jam the town clock.
      [friend] {friend} helped {hero} jam the town clock.
      [else] {hero} tried to jam the town clock.
      [funny] The day came back like a rash.
      [else] The day came back all the same.
      + “Welcome back,” said {companion}, again.
      But wait, why had {companion} said “back”?
    rich: |
      By the eighth Saturday, {hero} had had enough.
      The trouble seemed to start with the clock at {place3}.
      [team] {partners} wedged {a stick} in the works, so it could never reach ten.
      [friend] {friend} helped wedge {a stick} in the works, so it could never reach ten.
      [else] {they} wedged {a stick} in the works, so it could never reach ten.
      [funny] Someone pulled it out, and Saturday came back like a bad penny.
      [else] Someone quietly pulled it out, and the ninth Saturday began right on time.
      + Somewhere below, the band struck up the song it always struck up.
      @echo
      But if no one else remembered, why did one voice keep saying “Welcome back”?
  - length: medium
    scene: { place: 1, pose: stand, mood: determined, companion: sleepy, prop: hat }
    simple: |
      {hero} set a small test for the host.
      “Who will win the race?” {they} asked.
      “Green,” yawned {companion}, hours too soon.
      + Then the one in green won.
    rich: |
      A hunch is not proof, so {hero} set a small trap over breakfast.
      [team] {partners} wondered out loud who would win the sack race.
      [else] “I do wonder who will win the sack race,” {they} said.
      “The one in green, by a nose,” yawned {companion}, without looking up.
      The sack race was not due to start for another five hours.
      + Up close, {companion} looked like someone who had run nine fairs without a nap.
      + The one in green won it by a nose.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: worried, prop: lantern }
    simple: |
      That night, {hero} hid by the clock.
      [team] {partners} kept very still.
      [else]
      A sad shape crept up to it.
      + It did not look like it was having fun.
    rich: |
      That night, {hero} skipped the last dance and hid behind the clock.
      [team] {partners} kept watch on the path and gave one low whistle.
      [else]
      At five to ten, {companion.glimpse} came slowly out of the dark.
      Its owner gazed down at the lights of the fair for a long time.
      “Just once more,” said a small voice, “and then I’ll be ready.”
      + {hero} had been saving up a speech for days, and it was not a polite one.
      + Now it no longer seemed to fit.
  - length: short
    scene: { place: 3, pose: stand, mood: happy, companion: happy, prop: bell }
    simple: |
      “I keep rewinding my best day,” said {companion}.
      [interest] “Tomorrow, I’ll show you {interest},” said {hero}.
      [else] “What if the next one beats it?” asked {hero}.
      {companion} gulped, and let the clock tick on.
      + Sunday felt odd, and new, and not bad.
    rich: |
      “You remember it all because you’re the one winding it back,” said {hero}.
      “It’s the best day I ever had,” said {companion}.
      “Whatever comes next is bound to be worse.”
      [interest] “I had a best day once, before I’d even heard of {interest},” said {hero}.
      [else] “I had a best day at four, with a cardboard box,” said {hero}.
      “If I’d stopped there, just think what I would have missed.”
      + {companion} had never thought of Sunday as a thing that could be missed.
      “{refrain},” {they} added, and at last {companion} let the clock tick past ten.
  - length: medium
    scene: { place: 2, pose: hold, mood: happy, companion: happy, prop: broom }
    simple: |
      Sunday was mostly sweeping up.
      [team] Then {partners} beat {hero} at broom hockey.
      [else] Then {hero} made up broom hockey.
      {companion} lost badly and had a great time.
      + No one had seen that coming.
    rich: |
      Sunday turned out to be gray, sticky and mostly about sweeping up.
      Then {hero} flicked {a thing} with a broom, and {companion} flicked it back.
      [team] {partners} marked out two goals, and by noon it was a league.
      [friend] {friend} marked out two goals, and by noon it was a league.
      [else] By noon the game had two goals, six teams and a rule book.
      “I have no idea who’s going to win,” said {companion}, thrilled.
      + It was not {companion}, who lost by nineteen points.
      + Nobody had planned a minute of it.
  - length: long
    scene: { place: 1, pose: wave, mood: calm, companion: happy, prop: key }
    simple: |
      {companion} gave {hero} the key to the clock.
      “I might want to keep this day, too.”
      + They saved one flag from the fair instead.
    rich: |
      That evening, {companion} pushed the little clock key across to {hero}.
      “You had better take this, because I’m starting to like Sunday too much.”
      They saved one flag from the fair instead, and tied it to {tall}.
      “What comes after this one?” asked {companion}.
      {hero} had to break the news about Mondays.
      + {companion} took it well, all things considered.
      + “I might be good at them,” {companion.they} said.
return:
  simple: |
    [food] Sunday came with {favorite}, and {hero} went back.
    [color] Sunday dawned bright {favorite}, and {hero} went back.
    [favorite] {hero} went back with a fair poster of {favorite}.
    [else] One tick later, the real day was back.
  rich: |
    The next tick was an ordinary one, and so was the next.
    + It was a surprisingly nice sound.
    Somewhere between the two, the real day slid back into place.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: star }
  simple: |
    {hero} lay in bed and let the day end.
    + It did not need to be kept.
    [the-dark] The dark was just the way to morning.
    [else] Tick by slow tick, {they} fell asleep.
  rich: |
    {hero} lay in bed and listened to the clock, which was going the right way.
    [the-dark] The dark was only the gap between two days, and it was already ticking by.
    [else] Today had been a good one, and {they} did not need to hold on to it.
    + Somewhere up ahead was a morning that nobody had used yet.
    {they} fell asleep between one tick and the next.
