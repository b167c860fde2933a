ages: older
title: "The Museum of {hero}"
before_skill:
  - length: short
    scene: { pose: think, mood: worried, prop: key }
    simple: |
      {premise}
      {hero} pictured {their} life as a museum.
      {they} locked this part away.
      + The sign on its door said “Closed.”
    rich: |
      {premise}
      {hero} liked to think of {their} life as a museum.
      It had a Hall of Good Days, and a small wing for lost teeth.
      But {they} did not want anything about {trouble} on show.
      + It did not go with anything, and {they} had no idea what to put on the label.
      {they} locked it in a back room, along with the {feeling}.
  - length: medium
    scene: { room: classroom, pose: wave, mood: calm }
    simple: |
      {hero} gave people the short tour.
      [interest] They got to see the part about {interest}.
      [else] They got to see the funny parts.
      No one asked about the door.
      + That was good, and a bit lonely.
    rich: |
      When people asked how things were, {hero} gave them the short tour.
      [interest] It went through the room about {interest} and out by the gift shop.
      [else] It went through the Room of Funny Stories and out by the gift shop.
      + {they} had given it so often that {they} could do it facing backward.
      The guests had a nice time, and no one asked about the locked door.
      That was just what {they} wanted, so it was odd how lonely it felt.
      + {they} had begun to feel less like the owner and more like the guard.
  - length: long
    scene: { room: bedroom, pose: sit, mood: sad, prop: key }
    simple: |
      After hours, {hero} went in alone.
      The label said, “{thought}.”
      {they} read it again and again.
      + It was the only thing to read.
    rich: |
      After closing time, {hero} would let {themself} in and stand there in the dark.
      + {they} never meant to, but it was where {they} always ended up.
      Someone had put up a label, and it said, “{thought}.”
      It was printed on a neat white card, so it looked like a fact.
      {they} read it every night, and it never once said anything else.
      + In a real museum, somebody would have had to check a thing like that.
  - length: medium
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      Soon {hero} had to close the next room, too.
      It was too near the door.
      Then {they} closed the hall.
      + The tour got very short.
    rich: |
      The trouble with the back room was that other things led to it.
      A song could do it, or a smell, or one harmless question.
      + {they} would be going along quite happily, and there would be that door.
      So {hero} roped off the room next door, and then the hall that went past.
      By the end of the week, {they} had hardly any museum left.
      + {they} {were} more or less living in the coatroom, next to the umbrellas.
  - length: short
    scene: { pose: stand, mood: frustrated }
    simple: |
      “What’s new?” asked {adult.with_role}.
      “Nothing!” snapped {hero}.
      The {feeling} had leaked under the door.
      + {adult} did not leave.
    rich: |
      “What’s new with you?” asked {adult.with_role}, who meant nothing much by it.
      “Nothing, why does everyone keep asking?” snapped {hero}.
      No one else had asked all day.
      It seemed that the {feeling} had been seeping under the door the whole time.
      + It had gotten into the carpets, and now it had gotten into {their} voice.
      “All right, but I’m in no rush,” said {adult}, and stayed.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: key }
    simple: |
      A room can open for one guest.
      So {hero} told just {adult}.
      “Next, I’ll {step}.”
      + It looked smaller with the lights on.
    rich: |
      {hero} had thought a room must be locked or open to everyone.
      But museums also give private tours.
      “There’s something I don’t show people,” {they} told {adult}, and unlocked the door.
      With the lights on, it was still hard to look at, but it had edges.
      + In the dark, it had seemed to go on forever in every direction.
      {they} could even see a way to start, which was to {step}.
  - length: medium
    scene: { pose: sit, mood: calm }
    simple: |
      {adult} was a good guest.
      “Thanks for letting me in.”
      {hero} waited for a gasp, but none came.
      + {they} let out a long breath.
    rich: |
      {adult} turned out to be the good kind of visitor.
      There was no gasping, no poking at things and no hurry to reach the exit.
      + When {hero} stopped partway through, {adult} just stood and waited.
      “Do you think the rest of the place is ruined now?” asked {hero}.
      “I think it’s one room, and I like the whole building,” said {adult}.
      + {hero} found that {they} had to study the ceiling for a moment.
  - length: long
    scene: { pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} took down the old label.
      The new one said, “This was hard.”
      “We are still learning about it.”
      + {adult} checked the facts.
    rich: |
      {hero} brought up the white card, and what it said.
      + {they} knew the wording so well that {they} did not have to look.
      “Who wrote that, and what were their sources?” asked {adult}.
      {hero} had to admit that it had been one tired person, late at night.
      The new label said, “A hard thing, still being studied.”
      + It was less dramatic than the old one, but it would stand up to checking.
  - length: short
    scene: { pose: walk, mood: calm, prop: key }
    simple: |
      {outcome}
      {hero} took the lock off that room.
      Now its sign said, “Please knock.”
      + {they} would choose who came in.
    rich: |
      {outcome}
      {hero} gave that a glass case of its own, in the same back room.
      It seemed right that the two things should be seen side by side.
      The room would never be part of the main tour, and it did not have to be.
      + Plenty of the best things in a museum are kept for people who will take care.
      But {they} took down the “Closed” sign and put up “By invitation.”
  - length: long
    scene: { room: playground, pose: cheer, mood: happy }
    simple: |
      Bit by bit, {hero} took the ropes down.
      {they} had missed those halls.
      One had a space for something new.
      + {they} left it clear.
    rich: |
      Over the next few weeks, {hero} took down the ropes one at a time.
      {they} got the hall back, and the song, and the room with the good window.
      + The window had been getting the sun all this time, with no one there.
      Now and then {they} passed the back room and felt it tug.
      {they} would nod to it, the way a guard nods to a painting, and keep going.
      + Up ahead, past the lost teeth, it looked as if a new wing was being built.
report:
  summaries:
    - "In today’s made-up story, {hero} pictured life as a museum and locked {trouble} in a back room. The {feeling} leaked out anyway, so {hero} gave one trusted adult a private tour and chose a next step."
    - "We read a made-up story about {trouble}, in which {hero} found that something can stay private without being carried alone."
  questions:
    - "What changed when {hero} let one person see the back room?"
    - "What would be in the best room of your museum? Who would get the private tour?"
