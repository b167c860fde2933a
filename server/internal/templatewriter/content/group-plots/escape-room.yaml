ages: older
best_ages: { min: 9, max: 14 }
structure: pooled clues
tones: [curious, funny]
needs: [together, switch]
topics: [escape room, puzzles, locked in]
title: "The Room No One Had Solved"
refrain: Piece by piece
feat: solved an escape room
join_in: Everyone knocks three times on a knee or a table, once for each word of “Piece by piece.”
departure:
  simple: |
    Then a key dropped in, with a tag.
    It opened an escape room in {land}.
  rich: |
    That was when the dare came, from the only escape room in {land}.
    + Nine hundred teams had tried it, and all had asked to be let out.
    {hero} had one hour, one door, and no plan at all.
pages:
  - length: short
    scene: { place: 1, pose: think, mood: determined, companion: happy, prop: key }
    simple: |
      “Find four letters,” said {companion} the {companion.kind}.
      + No team had ever gotten out.
      {team} found an L in a boot.
      [interest] A quiz on {interest} won {team} a P.
      [else] {team} cracked a safe and got a P.
    rich: |
      “Find the four-letter word,” said the host, {a companion.kind} named {companion}.
      {companion.they} started the clock and sat down with a very long book.
      + It was clear that {companion.they} did not expect to be needed.
      In a minute flat, {team} had found a letter L inside a boot.
      [interest] {team} aced a quiz on {interest}, and a drawer spat out a P.
      [else] {team} cracked a small safe, which held only a letter P.
      + Each clue went straight into a pocket, since there might be a prize for it.
  - length: medium
    scene: { place: 1, pose: hold, mood: surprised, companion: sleepy, prop: map }
    simple: |
      {team} broke a long, hard code.
      It took up half the hour.
      + It used maps, math, and a mirror.
      It said, “This is just wallpaper.”
    rich: |
      {team} noticed a pattern on the wall and set out to decode it.
      It took a mirror, a star chart, and some truly painful long division.
      + At one point they had to invent a new kind of fraction.
      After twenty minutes, {team} read out the hidden message.
      It said, “This is just wallpaper, but well done.”
      + {companion} turned a page and did not look up.
  - length: long
    scene: { place: 2, pose: wave, mood: frustrated, companion: sleepy, prop: bell }
    simple: |
      {team} rang for the one free hint.
      “It’s a door,” said {companion}.
      + They waited for the rest.
      {team} wrote that down, just in case.
    rich: |
      Each team got one free hint, so {team} rang the bell for it.
      {companion} marked {companion.their} place, thought hard, and said, “It’s a door.”
      + They waited for the rest of the hint, but that had been all of it.
      {team} wrote it down and tried reading it backward.
      “People always do that,” said {companion}, and went back to the book.
      + The clock ticked in a way that felt personal.
  - length: short
    scene: { place: 2, pose: stand, mood: frustrated, companion: sleepy, prop: key }
    simple: |
      {team} dug up a U and an L.
      + Five minutes were left on the clock.
      [funny] {team} pushed the door and begged.
      [else] {team} pushed the door, hard.
      No luck, and no one shared clues.
    rich: |
      {team} fished a U and a second L out of a fake plant.
      By now they all had theories, and they were all explaining them at once.
      + Not one of them had seen what was in anyone else’s pocket.
      [funny] {team} shoved the door, flattered it, and shoved it again.
      [else] {team} led a mass shove that rattled the walls.
      The door did not give an inch, and the clock was down to five minutes.
      + There was a dent in it, at shoulder height, from nine hundred other teams.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried }
    simple: |
      “Want me to let you out?” asked {companion}.
      + “Most teams quit about now.”
      {team} found the list of those who had.
      “Not yet,” said {team}.
    rich: |
      “I can let you out the side way,” said {companion}, not unkindly.
      {team} looked over the list of the teams that had said yes.
      + It had spies on it, and six professors, and someone who made doors.
      “They all found every clue,” said {companion}, “and each one was the smartest in the room.”
      “Give us a second,” said {team}, who had caught something in that.
      + It had sounded a lot more like a hint than the hint had.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: letter }
    simple: |
      “All we have is one bad clue,” said {team}.
      “Wait, you have a clue?” said the rest.
      + The room went very still.
      Hands went into pockets.
    rich: |
      “This is hopeless with just one letter,” muttered {team}.
      “Hang on, you have a letter?” said a voice across the room.
      + “What do you mean, you have a letter too?” said a third.
      {team} knocked on the table until the noise died down.
      All around the room, hands were creeping into pockets.
      + For the first time in years, {companion} lowered the book.
  - length: short
    scene: { place: 3, pose: hold, mood: surprised, companion: happy, prop: letter }
    simple: |
      “{refrain},” said {team}, “let’s share.”
      {team} lined up the letters.
      + There was just one way they fit.
      “{refrain},” they chanted, and read PULL.
    rich: |
      “{refrain},” said {team}, “so put it all on the table.”
      They took turns, and for once each voice got the room to itself.
      + Down went an L, a U, another L, and a slightly warm P.
      “{refrain},” they all chanted, as {team} slid the letters around.
      Then there was a long silence, because the word was PULL.
      + Every head turned slowly toward the door.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: happy }
    simple: |
      “It can’t be that,” said {team}.
      “Did no one try it?”
      + They all looked at the floor.
      {team} took hold of the handle.
    rich: |
      “It can’t be that,” said {team}, “because someone must have tried it.”
      They went around the group, and each had assumed that someone else had.
      + A case was made for LLUP, which might be a town in Wales.
      The clock showed ten seconds, then nine, then eight.
      {team} took hold of the handle with one finger.
      + It was the only shiny, brand-new thing in the whole place.
  - length: medium
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: trophy }
    simple: |
      Click, it opened with one second left.
      “Was it ever locked?” asked {team}.
      + {companion} shut the book and grinned.
      “Locks cost a lot,” said {companion}.
    rich: |
      The door swung in without a sound, with one second on the clock.
      {team} checked the edge of it and found no lock of any kind.
      + There was not even a hole where a lock could have gone.
      “Do you know what those things cost?” said {companion}.
      {team} asked to have that in writing, for the other teams.
      + Confetti fell from the ceiling in one solid, dusty lump.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: trophy }
    simple: |
      The prize was a box that would not open.
      {team} pulled and pulled at the lid.
      + Then they all traded a look.
      {team} gave it a push.
    rich: |
      The prize was a gold box, which had been waiting for eleven years.
      Having learned a thing or two, {team} pulled on the lid.
      + It stayed shut, and {companion} began to reach for the book again.
      They all traded one look, and {team} gave it a push.
      Inside was a coupon for ten percent off their next visit.
      + It had run out nine years ago, but they were proud of it anyway.
return:
  simple: |
    They strolled back, the first team ever to pull.
  rich: |
    {hero} strolled out as the first team ever to beat the room.
    + Reporters begged to know how they had done it.
    “It was very complex,” they said, and headed back before anyone asked more.
