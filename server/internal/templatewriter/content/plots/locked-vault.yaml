ages: older
best_ages: { min: 9, max: 13 }
structure: locked-room mystery
tones: [curious, calm]
needs: [settle, cool_down]
topics: [mysteries, detectives, sleepwalking]
title: "{hero} and the Case of the Locked Vault"
refrain: Stick to the facts
feat: cracked a locked-room case
departure:
  simple: |
    Then a card said, “Detective wanted.”
    It led {party} to {land}.
  rich: |
    Then a card slid into the room, marked DETECTIVE WANTED.
    + Someone had underlined it so hard that the pen had gone through.
    On the back was a sketch of {land}, which grew life-size.
pages:
  - length: short
    scene: { place: 3, pose: think, mood: surprised, companion: sleepy, prop: key }
    simple: |
      {hero} met {companion} the {companion.kind}, a tired guard.
      “The {treasure} vanished from my locked vault!
      The only key was in my lumpy bed.”
      + {companion} had thought of nothing else for weeks.
    rich: |
      At {place3}, {hero} met a worn-out {companion.kind} named {companion}.
      {companion.they} guarded the town vault, and had bad news about it.
      “The {treasure} is gone, and the door is still locked,” said {companion}.
      “I fret about it all day, and I take the only key to bed.
      Not that I slept well, with such a lump in my mattress.”
      + The vault had thick walls, no windows and one very empty shelf.
      [funny] {companion} had already questioned the door, which was refusing to talk.
      [brave] It could not be done, so {hero} took the case at once.
      [else] {hero} turned to a clean page and wrote down every word.
  - length: medium
    scene: { place: 3, pose: hold, mood: determined, companion: worried, prop: lantern }
    simple: |
      {companion} blamed a gang of very thin crooks.
      {hero} tried a card under the door.
      [team] {partners} pushed too, but it would not fit.
      [else] Not even the card would fit.
      + “Thinner than I feared,” said {companion}.
    rich: |
      {companion} had a theory, and it involved a gang of very thin crooks.
      “They slid in under the door, one at a time, like mail.”
      {hero} tried to push a card through the gap, and it would not go.
      [team] {partners} tried the hinges, which were just as tight.
      [else]
      “So they are even thinner than I feared,” whispered {companion}.
      + It seemed rude to ask how they had gotten the {treasure} out.
      + {companion} was busy drawing a wanted poster, which showed one straight line.
  - length: long
    scene: { place: 1, pose: stand, mood: calm, companion: worried, prop: book }
    simple: |
      {hero} asked the {crowd} what they had seen.
      “No strangers came by all night,” they said.
      [team] {partners} wrote that down.
      [else]
      + They seemed very sure of it.
    rich: |
      The {crowd} at {place1} stayed up late and missed nothing.
      {hero} went to see them with a fresh pencil.
      “Did you spot anyone strange near the vault last night?” asked {hero}.
      They talked it over and agreed that they had seen nobody strange at all.
      [team] {partners} asked each of them alone and got the same answer.
      [else]
      “Crooks who can’t be seen,” groaned {companion}, “are the worst kind.”
      + One {local} gave {companion} a puzzled look and a small wave.
      + It was the sort of wave you give someone you have just seen.
  - length: long
    scene: { place: 2, pose: sit, mood: frustrated, companion: sleepy, prop: basket }
    simple: |
      {hero} set a trap with {food}.
      [team] {partners} kept watch for an hour.
      [else]
      It caught one guard, who had skipped lunch.
      + “Good trap,” said {companion}, still chewing.
    rich: |
      A crook who came once might come twice, so {hero} built a trap.
      It took {a rope}, {a cover} and a large heap of {food}.
      [team] {partners} hid close by and gave the signal when it sprang.
      [else]
      Within ten minutes, something big was flopping about inside it.
      “I was testing the bait,” said {companion}, with a full mouth.
      + It took far longer to undo the knots than it had to tie them.
      + Twice, in the middle of being untied, {companion} nodded off.
  - length: short
    scene: { place: 3, pose: think, mood: frustrated, companion: worried, prop: lantern }
    simple: |
      {hero} guessed there was a tunnel.
      [team] {partners} tapped the floor, and found none.
      [friend] {friend} tapped the floor, and found none.
      [funny] There was just a lot of floor.
      [else] But the floor was solid rock.
      + {companion} wailed that it must be a curse.
      But who else had a key?
    rich: |
      If nobody had used the door, {hero} decided, there must be a tunnel.
      [team] {partners} tapped every inch of the floor and found only more floor.
      [friend] {they} called in {their} friend {friend}, who tapped around and found only floor.
      [else] {they} tapped every inch of the floor and found only more floor.
      @echo
      “It’s a curse, or a plot, or a cursed plot!” wailed {companion}.
      + Each new guess was bigger than the last, and each one left less room to think.
      “{refrain},” said {hero}, and crossed out all the guesses.
  - length: medium
    scene: { place: 3, pose: sit, mood: calm, companion: sleepy, prop: book }
    simple: |
      {hero} made a list of what was sure.
      [team] {partners} read it out: one door, one key.
      [else] It said: one door, one key, one lump.
      “My {companion.feet} ache, too,” said {companion}.
      + That was odd, after a night in bed.
    rich: |
      What was left on the page did not take long for {hero} to read.
      There was one door, one key, and one guard who had slept badly.
      [team] {partners} checked the lock for scratches and could not find one.
      [friend] {friend} checked the lock for scratches and could not find one.
      [else] The lock did not have so much as a scratch on it.
      “Put down that my {companion.feet} ache, as if I’d been out all night,” said {companion}.
      + It was meant as a complaint, but it was the best clue so far.
      + A short list, it turned out, was much quieter than a long one.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, prop: book }
    simple: |
      {hero} went back to the {crowd}.
      “Did you see anyone you knew?”
      “Just the guard, as always,” they said.
      + No one had thought to ask them that.
    rich: |
      Something the {crowd} had said was nagging at {hero}.
      {they} went back to ask them one more thing.
      “You saw nobody strange, but did you see anybody at all?”
      “Just the guard, going by at two o’clock, the same as most nights,” they said.
      “We always say hello, and all we ever get back is a snore.”
      + They had thought this a bit rude, but had not liked to mention it.
      + It is amazing what you can learn by asking the right question second.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: blanket }
    simple: |
      [interest] {hero} always dreamed of {interest}, so did {companion} dream of work?
      [else] Then {hero} thought about that lump.
      “You moved it in your sleep!”
      That lump was the {treasure}!
      + {companion} had been lying on the whole case.
    rich: |
      [interest] After a day of thinking about {interest}, {hero} often carried on in {their} dreams.
      [else] {hero} knew that a busy mind does not stop at lights-out.
      So what would a guard do, fast asleep, with the only key in reach?
      “You got up and moved it somewhere safer,” {they} said.
      “And being a good guard, you locked the door behind you.”
      {companion} peeled back the mattress and found one {treasure}, slightly warm.
      + For a while, the only sound was a very small {sound}.
      “A perfect crime,” said {companion}, trying not to look proud.
  - length: medium
    scene: { place: 3, pose: stand, mood: calm, companion: happy, prop: key }
    simple: |
      {companion} asked to be locked up at once.
      {hero} ruled that a night off would do.
      [team] {partners} hung the key on a far hook.
      [else] The key went on a far hook.
      + The vault could guard itself.
    rich: |
      {companion} made the arrest in person and asked for a long, harsh sentence.
      {hero} thought it over and handed down eight hours of rest.
      It was to be served every night, with no time off.
      “But who will worry about the vault?” asked {companion}.
      [team] “Nobody,” said {partners}, hanging the key on a hook far from the bed.
      [else] “Nobody, which is why it has a lock,” said {hero}.
      + This was such a new idea that {companion} had to hear it twice.
      + The {treasure} went back on its shelf, where it did nothing, safely.
  - length: long
    scene: { place: 2, pose: sit, mood: calm, companion: sleepy, prop: letter }
    simple: |
      {hero} wrote up the case in one line.
      [team] {partners} signed it too.
      [else]
      It said, “No crooks, just one tired guard.”
      + {companion} was asleep by the third word.
    rich: |
      Every case needs a report, so {hero} wrote one in the quiet at {place2}.
      It listed the crooks as none and the damage as one dented mattress.
      [team] {partners} signed at the bottom and blew on the ink.
      [else]
      {companion} wanted to add a part about the thin gang, just in case.
      But halfway through the first line, the guard was sound asleep and going nowhere.
      + The {crowd} came by with {a cover} and tucked in the edges.
      + Nothing at all happened next, and it went on happening for hours.
return:
  simple: |
    [food] Paid in {favorite}, {hero} went back.
    [color] {hero} went back with {a favorite} badge.
    [favorite] {hero} went back, doodling {favorite} on the file.
    [else] That closed the case, so {hero} went back.
  rich: |
    [food] With the case closed, {hero} agreed to take a reward in {favorite}.
    [color] With the case closed, {hero} was given a detective’s badge in {favorite}.
    [favorite] With the case closed, {hero} doodled {favorite} on the last page of {their} notes.
    [else] With the case closed, {hero} found that {their} head felt oddly roomy.
    + The vault was left unlocked, to give everyone a rest.
    Then {land} shrank to a sketch, and the real world was back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: key }
  simple: |
    {hero} checked the bed for lumps, and found none.
    + [the-dark] The facts were one room, one dark, and no crooks.
    [else] There was nothing left to guard.
    [the-dark] The dark was cleared, and {they} slept.
    [else] Off duty at last, {they} slept.
  rich: |
    {hero} checked the mattress for lumps, purely as a matter of routine.
    [the-dark] The facts were one room, the usual things in it, and no light on them.
    [else] The facts were one pillow, one blanket, and nothing that needed guarding.
    + Any other thoughts could come back in office hours.
    {they} closed the case, and then {their} eyes.
