ages: older
title: "{hero} and the Beach Ball Problem"
before_skill:
  - length: short
    scene: { pose: stand, mood: worried, prop: ball }
    simple: |
      {premise}
      {hero} pushed the {feeling} down.
      It pushed back, like a ball under water.
      + From above, all looked calm.
    rich: |
      {premise}
      {hero} pushed the {feeling} down where no one would see.
      {they} had once done the same thing with a beach ball, at the town pool.
      If you hold it under, the water looks quite calm.
      + You can even nod to people and make remarks about the weather.
      The only catch is that you can never, ever stop leaning.
  - length: medium
    scene: { room: playground, pose: stand, mood: sad }
    simple: |
      It took both of {hero}’s hands.
      [interest] That left none for {interest}.
      [else] That left none for having fun.
      “Are you coming?” called a friend.
      + {they} could not even wave.
    rich: |
      It turned out that there is not much you can do with both hands full.
      + You can stand there, and you can blink, and that is about it.
      [interest] {hero} had no grip left for {interest}, or for homework, or for jokes.
      [else] {hero} had no grip left for games, or for homework, or for jokes.
      Friends went by like people swimming laps, and called to {them} to come on.
      “I’m good here,” {they} called back, from the same spot as always.
      + After a few days of that, they were polite enough to stop asking.
  - length: long
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      Each time, {hero} thought, “{thought}.”
      That pumped in more air.
      So {they} had to push more.
      + {their} whole back ached.
    rich: |
      The ball also seemed to be getting bigger.
      Each time {hero} thought, “{thought},” it took in a bit more air.
      + {they} could hear the small hiss of it, even over the television.
      More air meant more leaning, and more leaning left more time to think.
      {they} woke up with sore shoulders, as if {they} had been at it all night.
      + For a person who was doing nothing, {they} had never worked so hard.
  - length: medium
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      {hero} thought it might sink in time.
      So {they} pushed it deeper.
      But deep things push back harder.
      + {they} had learned that in science.
    rich: |
      {hero} figured that if {they} got it deep enough, it might stay down.
      So {they} acted extra normal, and said “No problem” a great deal.
      + {they} said it once to a door that {they} had bumped into.
      In science that week, the class learned why things float.
      The more water you shove aside, it seemed, the harder it shoves back.
      + {hero} copied this off the board with a sinking feeling, which was no help.
  - length: short
    scene: { pose: stand, mood: surprised, prop: ball }
    simple: |
      Then {adult.with_role} asked for a pen.
      “Leave me alone!” yelled {hero}.
      Up shot the ball.
      + “That wasn’t about pens,” said {adult}.
    rich: |
      Then {adult.with_role} asked if {hero} had seen a pen, and {hero}’s grip slipped.
      “How should I know where every pen is?” {they} shouted, close to tears.
      A beach ball never comes up where you put it.
      It shoots out sideways and soaks whoever is standing near.
      + {hero} stood there, appalled, with the {feeling} bobbing in plain view.
      “I don’t think that was about the pen, and I’m not mad,” said {adult}.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: ball }
    simple: |
      This time, {hero} let the ball float.
      {they} told {adult} what was wrong.
      Now {they} could {step}.
      + {adult} listened to all of it.
    rich: |
      {hero} was about to shove the ball back under, but stopped.
      What if {they} just let it float?
      “Sorry about the splash, it’s really about {trouble},” {they} told {adult}.
      The {feeling} sat there on top of the water, and the world did not end.
      + It was smaller than it had felt from above, and rather faded on one side.
      Now that {they} could stop leaning, {they} {were} free to {step}.
  - length: medium
    scene: { pose: sit, mood: calm }
    simple: |
      “How long did you hold that?” asked {adult}.
      “A while,” said {hero}.
      “Your arms must be tired.”
      + They really were.
    rich: |
      “How long have you been holding that down?” asked {adult}.
      {hero} counted back, and was surprised by the answer.
      + It had been so long that {they} had stopped thinking of it as work.
      “I thought if I let it up, it would be all that anyone saw.”
      “I can see it, and I can still see you,” said {adult}.
      + {hero}’s shoulders came down so far that {their} sleeves got longer.
  - length: long
    scene: { pose: think, mood: calm, prop: ball }
    simple: |
      “Will it float off?” asked {hero}.
      “It may drift out and back,” said {adult}.
      “Call me if it gets too close.”
      + That seemed like a fair deal.
    rich: |
      “So does it float away now?” asked {hero}.
      + {they} {were} hoping for a date, or at least a rough idea.
      “Sometimes, and sometimes it drifts back and bumps you on the ear,” said {adult}.
      “That doesn’t sound like much of a deal.”
      “No, but you get to swim, and this pool has a lifeguard.”
      + {hero} thought it over, and had to admit that {they} had missed swimming.
  - length: short
    scene: { pose: walk, mood: calm, prop: ball }
    simple: |
      {outcome}
      The ball still bobbed near {hero}.
      But now {their} hands were free.
      + {their} arms could rest at last.
    rich: |
      {outcome}
      The ball was still in the pool with {hero}.
      Sometimes it was at the far end, and sometimes it was close.
      When it nudged {them}, {they} said, “Yes, I know,” and let it bob.
      + It was strange how much less room it took up on top of the water.
      That afternoon, {they} helped {adult} look for the pen.
  - length: long
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      The next day, {hero} found {their} friends.
      “Is there room for one more?”
      Someone threw {them} a real ball.
      + {they} caught it with both hands.
    rich: |
      The next day, {hero} went over to where {their} friends were.
      “Sorry I’ve been weird, I had my hands full,” {they} said.
      One of them said that was all right, and one said, “Weirder than usual?”
      Then somebody tossed {them} an orange, with no warning at all.
      + It came in high and a little to the left, spinning as it went.
      {they} reached up and caught it with both hands.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} held the {feeling} down like a beach ball under water, until it burst out over something small. {hero} then let it float, told a trusted adult and took one step."
    - "We read a made-up story about {trouble}, in which hiding the {feeling} took all of {hero}’s strength. Once a trusted adult knew, {hero} had the strength to take a first step."
  questions:
    - "Why did {hero} shout about a pen? What was it really about?"
    - "Has a feeling of yours ever come out sideways? Would you like to hear about one of mine?"
