ages: older
best_ages: { min: 9, max: 14 }
gentle: true
structure: bluff
tones: [funny, brave]
needs: [courage, celebrate, together]
topics: [races, stadium, crowds]
title: "The Crowd of Ten Thousand"
refrain: Keep it going
feat: cheered a racer home
join_in: Send a stadium wave around the room, arms only, with each person calling “Keep it going.”
departure:
  simple: |
    Then {land} sent a text: “Fans needed.”
  rich: |
    Then a message came from {land}: “Crowd needed, ten thousand if possible.”
    + It did not say what for, and it ended with three pleases.
    {hero} came to a bit less than that, but went anyway.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: trophy }
    simple: |
      The race was over, the fans gone.
      + Even the judges had gone home.
      But {team} saw one {companion.kind} still going.
      {team} read the name tag: {companion}.
    rich: |
      The Great Race had ended hours ago, and the stands were empty.
      {team} spotted one last {companion.kind} on the course, barely moving.
      + {companion.they} had a large square pack, and the look of someone out of ideas.
      {team} zoomed in and read the name on the cap, which was {companion}.
      “No one should finish to an empty house,” said the {local} who had sent for them.
      + Then it handed over the keys and went home for dinner.
  - length: medium
    scene: { place: 1, pose: hold, mood: determined, companion: worried, prop: paintbrush }
    simple: |
      {team} drew faces on mops.
      {team} propped them up in the seats.
      + From far off, it was not bad.
      Then the fans all fell over.
    rich: |
      {team} raided the supply closet and drew faces on sixty mops.
      {team} propped them in the seats and gave the best ones hats.
      + From a distance, they looked like a thin crowd with great hair.
      It held up well until the first breeze came through.
      Then the whole front row fainted, which is not what a runner needs to see.
      + One mop slid down forty steps, smiling the entire way.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, companion: worried, prop: bell }
    simple: |
      {team} got the speakers to work.
      {team} hit the button for cheers.
      + It had the wrong label.
      “Please go home,” boomed the speakers.
    rich: |
      {team} found the sound booth and got the power back on.
      There was one tape, marked “Crowd,” and {team} turned it all the way up.
      + In hindsight, it would have been smart to listen to it first.
      “The event is over,” boomed a voice, “so please give up and go home.”
      It turned out to be the tape for getting rid of a crowd.
      + Out on the course, {companion} slowed down to think about it.
  - length: short
    scene: { place: 2, pose: cheer, mood: frustrated, companion: worried }
    simple: |
      [funny] {team} yelled like a goat on a slide.
      [else] {team} yelled from the top row.
      [interest] {team} chanted about {interest}.
      [else] {team} clapped from the far side.
      + The huge stands ate the sound.
      {companion} heard nothing, and stopped.
    rich: |
      They spread out to fill the place, and {team} yelled from the top row.
      [interest] Far across the stands, {team} tried a chant about {interest}.
      [else] Far across the stands, {team} started a slow clap.
      + Each of them had about six hundred seats to cover.
      [funny] By the time it reached the track, it sounded like one moth coughing.
      [else] By the time it reached the track, there was almost nothing left of it.
      {companion} looked around, saw no one, and came to a stop.
      + The finish line was two hundred yards away, and it might as well have been the moon.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried }
    simple: |
      {team} did the math.
      They were short by about ten thousand.
      + Down on the track, {companion} sat.
      “I know that feeling,” said {team}.
    rich: |
      {team} did the math, and they were short by about ten thousand.
      Down on the track, {companion} took off the pack and sat on it.
      + One by one, the big lights began to click off.
      “It’s not being last that gets you,” said {team}.
      “It’s thinking that no one would notice if you quit.”
      + Nobody made a joke, because they had all been there at some point.
  - length: medium
    scene: { place: 2, pose: think, mood: surprised, companion: worried }
    simple: |
      {team} took a look from track level.
      From there, you could see just ten seats.
      + The rest was a blur.
      “So we just fill those,” said {team}.
    rich: |
      {team} went down to check how things looked from the track.
      When you are that tired, it turns out, you only see the seats beside you.
      + The other nine thousand and some are just a gray blur.
      “So we don’t need to fill the place,” said {team} slowly.
      “We only need to fill the bit that {companion} is passing.”
      + There was a short pause while everyone saw how much work that would be.
  - length: short
    scene: { place: 3, pose: cheer, mood: determined, companion: happy }
    simple: |
      {team} planned an endless stadium wave.
      “{refrain},” yelled {team}, racing ahead.
      + To {companion}, the crowd went on for miles.
      “{refrain},” they roared, and {companion} finished!
    rich: |
      {team} laid out the plan, which was one wave that never ran out.
      You threw up your arms, ducked behind the rest, and popped up at the front.
      “{refrain},” yelled {team}, coming around for the fifth time.
      + {companion} looked up at a solid wall of fans, and began to move.
      “{refrain},” they all roared, and the wave swept {companion} over the line.
      + It was the loudest finish of the day, by a long way.
  - length: long
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: hat }
    simple: |
      “So many fans!” gasped {companion}.
      “And so many of them are twins!”
      + No one had the breath to speak.
      {team} took off a fake beard.
    rich: |
      “What a crowd,” gasped {companion}, “there must have been thousands of you!
      And I have never seen so many twins in my life.”
      + {companion.they} had passed one family at least thirty times.
      {team} had been swapping hats on each pass, and kept a straight face.
      {team} quietly peeled off a beard made out of mop.
      + The rest of them lay across the seats, trying to breathe.
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: trophy }
    simple: |
      {team} made a medal from a lid.
      {team} asked for a speech.
      + {companion} looked a bit lost.
      “I’ve never had a medal at work,” {companion.they} said.
    rich: |
      {team} had made a medal out of a lid, and hung it on {companion}.
      {team} held out a microphone and asked for a few words.
      + “I came close to quitting,” {companion} said, “until I heard all of you.”
      They asked at what point {companion} had known the race could be finished.
      {companion} blinked at them and said, “I don’t get asked that much at work.”
      + In the silence, they all noticed a smell of warm cheese.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: pizza }
    simple: |
      {companion} took out a slip and squinted.
      “I’ve been trying to find Gate Nine.”
      + It had been a long, long day.
      {team} pointed up at a big nine.
    rich: |
      {companion} pulled out a crumpled slip and squinted at it.
      “I’ve been looking for Gate Nine since this morning,” {companion.they} said.
      + “I asked a lot of people, but they all ran away, so I followed them.”
      {team} worked out that this came to twenty-six miles.
      {team} pointed straight up, at a very large number nine.
      + It was, in its way, still a course record.
return:
  simple: |
    “What race?” said {companion}, “here’s your pizza to go.”
  rich: |
    “What race?” said {companion}, opening a box, “I’m just here with the pizza.”
    + No one had ordered one, but it seemed wrong to say so after all that.
    {hero} signed for it, left a five-star review, and headed back.
