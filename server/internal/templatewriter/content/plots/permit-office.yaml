ages: older
best_ages: { min: 10, max: 14 }
structure: bureaucracy comedy
tones: [funny, curious]
needs: [cool_down, switch]
topics: [rules, waiting in line, losing your temper]
title: "{hero} and the Office of No"
refrain: Cool head, next move
feat: shut down the Office of No
departure:
  simple: |
    Then a clerk checked the wrong box.
    That sent {party} to {land}.
  rich: |
    Just then, in a far-off office, somebody checked the wrong box.
    + It was a very small box, and it had been a long day.
    [team] As a result, the whole team was moved to {land}, starting at once.
    [friend] As a result, {hero} and {their} friend {friend} were moved to {land}.
    [else] As a result, {hero} was moved to {land}, starting at once.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: happy, prop: letter }
    simple: |
      “Rule One: going home takes nine forms,” {hero} read.
      {companion} the {companion.kind} ran the desk.
      “No page counts without my stamp.”
      + Rule One hung on the wall, plain black and white.
    rich: |
      The only way home was past a very large desk.
      Behind it sat {a companion.kind} named {companion}.
      “Rule One says that you need nine forms to do anything,” {companion.they} told {hero}.
      “And no piece of paper counts unless it has my red stamp.”
      Rule One hung on the wall in a frame, in spotless black and white.
      + A line of {crowd} stretched out of the door, and some had brought tents.
      [funny] “We hope you enjoy your wait,” said {companion}, who truly did.
      [else] {companion} was not mean, just very fond of doing things properly.
  - length: medium
    scene: { place: 2, pose: hold, mood: frustrated, companion: happy, prop: letter }
    simple: |
      {hero} asked for a pen.
      The form for that needed a pen.
      [team] {partners} found one on the floor.
      [else] Luckily, one lay on the floor.
      + It was the high point of the day.
    rich: |
      The first form looked easy enough, so {hero} asked to borrow a pen.
      “Of course,” said {companion}, sliding over a Pen Request, to be filled out in pen.
      “What if I don’t have a pen to ask for the pen?”
      “Then you want the No Pen Form,” said {companion}, “but that’s pen as well.”
      [team] {partners} found one under a bench and smuggled it over.
      [friend] {friend} found one under a bench and smuggled it over.
      [else] In the end, {they} found one under a bench and told nobody.
      + A small, warm spot had started up behind {their} ears.
  - length: long
    scene: { place: 2, pose: sit, mood: calm, prop: cake }
    simple: |
      In line, {hero} met an old {local}.
      She needed a form to turn ten.
      [team] {partners} asked how long it had been.
      [else] “I’m sixty now,” she said.
    rich: |
      Out by {place2}, {hero} met a very old {local} in line.
      She had come to get a permit for her tenth birthday party.
      “I’m on form eight,” she said, “so it shouldn’t be long now.”
      [team] {partners} asked who had made Rule One, but she had no idea.
      [else] {hero} asked who had made Rule One, but she had no idea.
      “It was up there when I came,” she said.
      “I’ve been too mad to look at it since.”
      + She still had the candles in her bag.
      + The cake, she admitted, was past its best.
  - length: long
    scene: { place: 1, pose: stand, mood: frustrated, companion: happy, prop: bell }
    simple: |
      Window Two sent {hero} to Window Six.
      Window Six was {companion} in a hat.
      [team] {partners} tried Window Ten: new hat.
      [else]
      + “Who sent you here?” asked the hat.
    rich: |
      Form five had to go to Window Two, where {companion} sent {hero} to Window Six.
      There was {a sound} behind the wall.
      Window Six slid open on {companion}, in a hat.
      “Who sent you here?” {companion.they} asked, shocked.
      “That clerk at Window Two is always doing this, and I shall have a word.”
      [team] {partners} tried Window Ten, which was the same face with a mustache.
      [else]
      + Through the wall came the sound of someone having a word with nobody.
      + The warm spot behind {hero}’s ears was now about right for frying eggs.
  - length: short
    scene: { place: 1, pose: stand, mood: frustrated, companion: worried, prop: letter }
    simple: |
      {helper} got to form nine, and smudged it.
      [funny] {hero} yelled, and was handed a Yelling Form.
      [else] {hero} yelled, and had to start again.
      + Now there were ten forms to do.
      Yelling was no use here.
    rich: |
      [team] With {partners} checking each line, {hero} finished all nine forms.
      [friend] With {friend} checking each line, {hero} finished all nine forms.
      [else] It took all day, but {hero} finished every one of the nine forms.
      “Oh dear, a smudge,” said {companion}, “so you’ll need to start again.”
      {hero} said what {they} thought of that, at the top of {their} voice.
      It felt great, until {they} got nine more forms, for shouting.
      + {their} face was so hot that the print seemed to swim.
      @echo
      “{refrain},” muttered {hero}, and breathed out slowly.
  - length: medium
    scene: { place: 3, pose: breathe, mood: calm, companion: worried }
    simple: |
      {hero} took a break at {place3}.
      {companion} came by, looking worn out.
      “Even my day off takes nine forms.”
      + So the clerk was stuck here too.
    rich: |
      {hero} went out to {place3} and counted {things} until {their} ears cooled down.
      Somewhere around ninety, {companion} came by with a sad little lunch.
      “I’m sorry I yelled, since it’s the rule I’m mad at,” said {hero}.
      “I asked for a day off once,” said {companion}.
      “I had to turn myself down.”
      [team] {partners} asked why, and the answer was a smudge.
      [else]
      + So the clerk was stuck in the same line as everyone else, just facing the other way.
      + That was the sort of thing you could not notice while shouting.
  - length: long
    scene: { place: 1, pose: think, mood: determined, companion: sleepy, prop: book }
    simple: |
      Calm now, {hero} looked around.
      All the signs had red stamps.
      [team] {partners} found one on the soup.
      [else]
      + One thing in the room had no red at all.
    rich: |
      With a cooler head, {hero} went back in and simply looked at the place.
      The EXIT sign had a red stamp, and so did the lunch menu.
      So did the calendar, the tissues and each leaf of the plant.
      [team] {partners} even found a stamp on the label of the stamp.
      [else]
      The whole office looked as if it had a rash, apart from one clean patch.
      + It was in plain view, right where everyone had been glaring for years.
      + Glaring, of course, is not the same as looking.
  - length: short
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: letter }
    simple: |
      [interest] {hero} thought of {interest}, calmed down, and looked.
      [else] Then {hero} took a calm look.
      “Rule One has no stamp, so it doesn’t count!”
      {companion} gasped, and let them all go.
      + Rules were rules, after all.
    rich: |
      [interest] People got {interest} wrong so often that {hero} always checked the source.
      [else] Once the heat had gone, {hero} could read again, so {they} read the wall.
      “No paper counts without your red stamp,” {they} said.
      “So where is the stamp on Rule One?”
      {companion} checked the front, then the back, and went very still.
      “Then it has never counted at all,” whispered {companion}.
      + A strange look spread over {companion.their} face, and it turned out to be joy.
      “Everyone is free to go,” {companion.they} announced, “as the rules clearly state.”
  - length: medium
    scene: { place: 2, pose: stand, mood: happy, companion: happy, prop: kite }
    simple: |
      {hero} helped make a new, short form.
      It said, “What do you need?”
      [team] {partners} folded the old ones into hats.
      [else] The old ones were folded into hats.
      + {companion} wrote, “A day off,” and said yes.
    rich: |
      {companion} could not face life with no forms at all.
      So {hero} designed a new one, on the back of an old one.
      It had a single question, which was “What do you need?”
      [team] {partners} added a box at the bottom, just for smudges.
      [friend] {friend} added a box at the bottom, just for smudges.
      [else] At the bottom was a box, just for smudges.
      {companion} wrote “A day off,” went around the desk, and approved it on the spot.
      + The rest of the line was cleared in eleven minutes.
      + Several {crowd} stayed on anyway, having put down roots.
  - length: long
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      The old {local} had her party at last.
      {hero} came, and so did the whole line.
      [team] {partners} led the song.
      [else]
      + She said ten was worth the wait.
    rich: |
      That evening, the very old {local} had her tenth birthday party.
      Everyone from the line came, and out of habit they arrived one behind the other.
      [team] {partners} ran the games, while {hero} cut a fresh cake.
      [else] {hero} cut a fresh cake, as the first one had bent the knife.
      {companion} came in all the hats at once and stamped everybody’s napkin.
      + The guest of honor said that ten felt much as she had expected.
      + She was thinking of turning eleven on Friday.
return:
  simple: |
    [color] {hero} went back, with a free {favorite} pen.
    [favorite] {hero} went back to {favorite}, no forms needed.
    [else] The trip back took no forms at all.
  rich: |
    [color] {companion} stamped {hero}’s hand, in {favorite} ink for a change.
    [favorite] On the way out, {hero} drew {favorite} on the back of form nine.
    [else] {companion} found the box that had been checked by mistake and erased it.
    + There was one last smudge, and nobody minded.
    With one last thud of the stamp, everything was back in place.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] {hero}’s worry about the dark had no stamp.
    [else] In bed, {hero} put up a sign that said CLOSED.
    + Any more thoughts could wait in line.
    [the-dark] So it did not count, and {they} slept.
    [else] Sleep came in, with no forms at all.
  rich: |
    {hero} got into bed, where a short line of thoughts was already waiting.
    [the-dark] The one about the dark had no stamp on it, so it did not count.
    [else] {they} told them that this window was closed, and to try again in the morning.
    + They grumbled a bit, folded up their tents, and went home.
    Sleep came last, with no forms at all, and was let straight in.
