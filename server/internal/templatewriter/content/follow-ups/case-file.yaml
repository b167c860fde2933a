ages: older
title: "Detective {hero} and the Usual Suspect"
before_skill:
  - length: short
    scene: { pose: think, mood: worried, prop: hat }
    simple: |
      {premise}
      {hero} could not shake the {feeling}.
      Why did that feeling follow {them}?
      + {they} set out to solve it.
    rich: |
      {premise}
      After that, {hero} could not shake the {feeling}.
      {they} pictured it as a pigeon, always three steps behind and trying to look casual.
      {they} had read enough mysteries to know what to do about that.
      + A real detective would have had an office, and rain, and a better coat.
      {they} got out a notebook and opened a case.
  - length: medium
    scene: { room: kitchen, pose: hold, mood: calm, prop: book }
    simple: |
      {hero} logged each time it showed up.
      It came at breakfast and on the bus.
      [interest] It even barged in on {interest}.
      [else] It even barged in on a good book.
      + It never took a day off.
    rich: |
      {hero} started by keeping a log of each sighting.
      + {they} noted the time, the place and what it seemed to be up to.
      At ten past seven the pigeon was at breakfast, spoiling {their} toast.
      [interest] At four it turned up while {they} {were} busy with {interest}, which took some nerve.
      [else] At four it turned up in the middle of a good book, which took some nerve.
      At nine it was sitting on {their} pillow, cooing.
      + For a bird with such short legs, it covered a great deal of ground.
  - length: long
    scene: { room: playground, pose: walk, mood: frustrated, prop: hat }
    simple: |
      {hero} tried to shake it off.
      {they} kept busy and took odd turns.
      It got there first each time.
      + It knew all {their} moves.
    rich: |
      {hero} tried all the usual ways to lose a tail.
      {they} kept busy, stayed in crowds and turned the music up loud.
      {they} even went in disguise, as a person with nothing on {their} mind.
      + The disguise fooled two teachers and a dog, but that was all.
      When {they} got where {they} {were} going, the pigeon was there first.
      + It was almost as if it had someone working on the inside.
  - length: medium
    scene: { room: bedroom, pose: think, mood: sad, prop: letter }
    simple: |
      Just one witness came to {hero}.
      It was a voice in {their} head.
      “{thought},” it swore.
      + It had no proof at all.
    rich: |
      Only one witness came forward, and it was a voice in {hero}’s own head.
      + It would not give a name, and it kept its back to the light.
      Its statement was short: “{thought}.”
      It had no proof, but it said the same thing forty times a day.
      After a while, that starts to sound a lot like proof.
      + {hero} wrote it down and forgot to ask a single follow-up question.
  - length: short
    scene: { pose: sit, mood: sad, prop: book }
    simple: |
      Detective {hero} blamed {themself} for feeling it.
      That solved nothing.
      “Tough day?” asked {adult.with_role}.
      + The {feeling} was still on {their} tail.
    rich: |
      To get it over with, {hero} rounded up the usual suspect, who was {hero}.
      The charge was having too many feelings, and there was no trial.
      {they} wrote “Case closed” and waited to feel better.
      Instead the {feeling} came and sat right down beside {them}.
      + In books, that is how you can tell that they have arrested the wrong person.
      “You look like you’re working on something hard,” said {adult.with_role}.
after_skill:
  - length: short
    scene: { pose: think, mood: determined, prop: book }
    simple: |
      Feelings are no crime, {hero} saw.
      This one was a clue.
      “I need to {step},” {they} told {adult}.
      + It was time for a partner.
    rich: |
      With a clearer head, {hero} saw that {they} had the wrong suspect.
      Why would a pigeon trail a detective all day, and never do a thing?
      The {feeling} was a carrier pigeon, and its note said, “This matters.”
      + It had been holding the same message the whole time, waiting to be asked.
      {they} took the whole file to {adult} and said, “I need a partner.”
      “My best lead is to {step}.”
  - length: medium
    scene: { pose: sit, mood: calm, prop: book }
    simple: |
      {adult} went through the file.
      “That’s a lot for one detective.”
      {hero} had to agree.
      + {they} made a second badge.
    rich: |
      {adult} went through the file and stopped at the page about the arrest.
      + There was a long pause, and one eyebrow went slowly up.
      “I don’t think that having feelings is against the law.”
      “It was a slow week, and I had to bring someone in,” said {hero}.
      {they} crossed out the charge, and wrote the suspect a short apology.
      + The suspect, who had not been sleeping well, was more relieved than {they} let on.
  - length: long
    scene: { pose: think, mood: calm }
    simple: |
      {hero} called the witness back.
      “Did you see that, or just guess?”
      The voice had just guessed.
      + {they} made a note of that.
    rich: |
      With a partner there, {hero} felt up to calling the witness back.
      + It did not look so sure of itself with two people across the table.
      “Did you see that for yourself, or did you only guess?”
      The voice coughed, and said that it had been quite dark at the time.
      {hero} moved its statement from the page marked “Facts” to the one marked “Rumors.”
      + It would probably keep on talking, but now it was on the right page.
  - length: short
    scene: { pose: walk, mood: calm, prop: hat }
    simple: |
      {outcome}
      {hero} left the case open.
      Now {they} had backup.
      + The {feeling} had stopped sneaking.
    rich: |
      {outcome}
      In a book, that would be the last page, with everyone gathered in the library.
      {hero} just wrote, “Followed up lead, case still open, have partner.”
      On the way home, the pigeon was still bobbing along behind.
      + It had slowed down, now that its message had been delivered.
      {they} waited at the corner and let it catch up.
  - length: long
    scene: { room: kitchen, pose: sit, mood: happy, prop: book }
    simple: |
      {hero} kept up the log for a while.
      One day had just one note in it.
      “Ate all my toast.”
      + It was a big break in the case.
    rich: |
      {hero} kept the log going, because a good detective does.
      There were five sightings on Monday, then two, then a bad day with six.
      Each week {they} went over it with {adult}.
      The page for the second Sunday had just one line on it.
      + {they} read it over a few times, since it was the best clue yet.
      It said, “Ten past seven, ate all of the toast.”
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} played detective to learn why the {feeling} kept following {them}. Blaming {themself} for feeling it solved nothing, so {hero} listened to it and took an adult as a partner."
    - "We read a made-up story about {trouble}, in which {hero} treated the {feeling} as a mystery, found that it came with a message and followed one lead with an adult’s help."
  questions:
    - "What do you think the feeling had been trying to tell {hero}?"
    - "What clues would tell me that something is bothering you?"
