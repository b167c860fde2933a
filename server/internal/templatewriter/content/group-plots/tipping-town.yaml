ages: older
best_ages: { min: 9, max: 14 }
structure: overcorrection
tones: [calm, curious]
needs: [settle, cool_down, comfort]
topics: [balance, tilting]
title: "The Day the Town Tipped"
refrain: Nice and level
feat: balanced a whole town
join_in: Everyone leans left, leans right, then comes slowly to center with flat hands on “Nice and level.”
departure:
  simple: |
    Then the floor slid them to {land}.
  rich: |
    Just then, a pencil rolled across the floor with no help from anyone.
    + A chair went after it, looking a little embarrassed.
    {hero} slid along behind, and came to a stop in {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: ball }
    simple: |
      “We’re tipping!” cried Mayor {companion}, {a companion.kind}.
      + The town sat on one point, like a seesaw.
      [funny] {team} caught a runaway toilet.
      [else] {team} caught a runaway bench.
      {team} measured the town’s tilt.
    rich: |
      The mayor, {a companion.kind} named {companion}, was hanging on to a lamppost.
      “The whole place sits on one point,” {companion.they} said, “and it has started to tip.”
      + It had been a very cheap spot to build, and now they knew why.
      [funny] {team} flagged down a passing bathtub, with someone still in it.
      [else] {team} stopped a piano that was on its way out of town.
      {team} set down a ball and timed how fast it left.
      + It was last seen going past {place2}, and picking up speed.
  - length: long
    scene: { place: 1, pose: think, mood: frustrated, companion: worried, prop: book }
    simple: |
      {team} looked up the town’s plan for this.
      Step one said, “Panic.”
      + Step two said, “See step one.”
      {team} used it to prop up a desk.
    rich: |
      {team} asked if there was a plan for this sort of thing.
      There was, in a red binder, and step one was “Panic.”
      + Step two was “Panic in the other direction.”
      “We have followed it to the letter,” said {companion}, with some pride.
      {team} wedged the binder under a table, where it could do some good.
      + It was the first time that the plan had ever held anything up.
  - length: short
    scene: { place: 2, pose: walk, mood: worried, companion: worried }
    simple: |
      {team} led a rush to the high side.
      Wham, it tipped the other way!
      + All the soup in town changed bowls.
      {team} led them back, which was worse.
    rich: |
      The fix seemed clear, so {team} led a rush to the high side.
      The whole town came too, and the high side became the low side.
      + Every bowl of soup in {land} moved one seat to the left.
      {team} got them all turned around, and back they charged.
      Each swing was bigger than the last, and so was each stampede.
      + The piano went by for the third time, playing a little as it passed.
  - length: medium
    scene: { place: 2, pose: hold, mood: frustrated, companion: worried, prop: rope }
    simple: |
      {team} tied down a huge {boulder}.
      {team} yelled, “Stay calm!”
      + That has never once worked.
      The town screamed, and the rope snapped.
    rich: |
      {team} hauled a huge {boulder} uphill to act as a weight.
      It worked for one second, and then it joined the traffic.
      + Now there was something to run from, as well as toward.
      {team} found a megaphone and shouted, “Everybody calm down!”
      This went as well as it has ever gone in the history of the world.
      + Several {crowd} who had been asleep got up and started screaming.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried }
    simple: |
      “I keep on fixing it,” said {companion}.
      “And it keeps on getting worse.”
      + {companion.they} had not slept in a week.
      {team} made room on a step.
    rich: |
      “I have not stopped fixing it for a week,” said {companion}.
      “Each time it moves, I do something huge, and then it moves more.”
      + The inside of the mayor’s head seemed to be doing the same thing.
      {team} made room on a step and got the mayor to sit down.
      {team} passed along some {food} that happened to be sliding by.
      + For a minute they just chewed, and watched the horizon go up and down.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: happy }
    simple: |
      {team} watched a cup of tea slosh.
      Each move to fix it made it spill.
      + So they set the cup down.
      Left alone, the tea went flat.
    rich: |
      {team} had been handed the mayor’s tea, and was trying to save it.
      Each quick move to catch the slosh just sent it higher up the cup.
      + In the end, there was nothing to do but hold it loosely and wait.
      Left alone, the tea rocked, rocked a bit less, and lay flat.
      “That’s us,” said {team}, “we’re not the fix, we’re the slosh.”
      + It was not flattering, but it did fit the facts.
  - length: short
    scene: { place: 3, pose: breathe, mood: calm, companion: happy }
    simple: |
      “Spread out, sit, and lean,” said {team}.
      [interest] “{refrain},” said {team}, dreaming of {interest}.
      [else] “{refrain},” said {team}, leaning an inch.
      + Each swing was less than the last.
      “{refrain},” they all breathed, and it was.
    rich: |
      “No more rushing,” said {team}, “just spread out, sit down, and lean.”
      [interest] {team} kept the town in its seats with a calm talk on {interest}.
      [else] {team} set the pace, one slow breath for each swing.
      “{refrain},” they said, leaning a little left, then a little less right.
      + The hard part was feeling it tip and not jumping up to help.
      “{refrain},” said all of {land}, and at last it was.
      + The piano rolled to a halt in the very spot where it had started.
  - length: long
    scene: { place: 3, pose: breathe, mood: calm, companion: worried }
    simple: |
      Then {a local} sneezed, and the town dipped.
      {companion} got set to run.
      + All eyes went to the kids.
      “Give it a second,” said {team}.
    rich: |
      Then {a local} sneezed, and the north end dipped by an inch.
      Five hundred heads came up, and {companion} got ready to bolt.
      + You could feel the whole town reaching for step one.
      “Give it a second,” said {team}, without opening an eye.
      The north end thought it over and came back up by itself.
      + It had most likely been doing that for years, when no one was looking.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried, prop: trophy }
    simple: |
      But what had tipped it to start with?
      {team} searched the far edge of town.
      + There was a brand new shelf.
      On it sat one big, gold cup.
    rich: |
      That left the question of what had set it off in the first place.
      {team} traced the first scrape marks to the far edge of town.
      + “Nothing has changed out there,” said {companion}, “apart from the new shelf.”
      On a shelf, right over the drop, stood a very heavy gold cup.
      {team} rubbed off the dust to see what it was for.
      + The mayor had become deeply interested in the sky.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: trophy }
    simple: |
      “We won it last week,” said {companion}.
      “I put it where folks could see.”
      + No one said a word.
      {team} moved it to the middle, slowly.
    rich: |
      “We won it last week,” said {companion}, “and I wanted it to be seen.”
      {team} carried it to the exact center of town, very slowly.
      + {team} wrote a new plan for the binder, with “Sit down” as step one.
      The mayor asked if they had to tell people what the cup said.
      They agreed that it could face the wall for a while.
      + Even so, they could not leave without one more look.
return:
  simple: |
    They came back laughing: a Most Stable Town trophy had tipped it.
  rich: |
    It had all been caused by the weight of a trophy for Most Stable Town.
    + The judges were due to come again in the spring.
    {hero} headed back, leaving from both sides at once to be safe.
