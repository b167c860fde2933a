ages: young
title: "{hero} Puts On a Show"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: teddy }
    simple: |
      {premise}
      Talking about it was hard.
      So {hero} acted it out with a toy, Bear.
      + Bear was {their} oldest toy.
    rich: |
      {premise}
      It was a hard thing to talk about with your own mouth.
      So {hero} turned a box on its side and made it into a stage.
      The show would be about {trouble}, and an old toy bear would be the star.
      + It had one ear and a flat nose, and had never acted before.
      “You be me,” {hero} told Bear.
  - length: medium
    scene: { pose: sit, mood: calm, prop: blocks }
    simple: |
      [interest] {hero} made a curtain all about {interest}.
      [else] {hero} made a curtain from a towel.
      A sock got to be the {feeling}.
      It sat on top of Bear’s head.
      + It was very good at its part.
    rich: |
      {hero} handed out the other parts to some blocks and a cup.
      + The cup did not have any lines, but it was glad to be asked.
      [interest] {they} drew a curtain, with pictures of {interest} all over it.
      [else] {they} hung up a paper towel to be the curtain.
      A long green sock got the part of the {feeling}.
      Its job was to flop on Bear’s head so that he could not see.
      + The sock was so good at this that it did not need to practice.
  - length: long
    scene: { pose: hold, mood: sad, prop: teddy }
    simple: |
      “{thought},” said Bear.
      {hero} had not planned that line.
      It had just come out.
      + Bear knew a lot.
    rich: |
      The show began, and Bear came out to the front of the box.
      “{thought},” he said, in a small, gruff voice.
      {hero} stared at him, because that line was not in the plan.
      + It had been living in the back of {their} own head for days.
      {they} had never said it out loud, not to anyone.
      + It seemed that Bear had been paying more attention than he let on.
  - length: medium
    scene: { pose: hold, mood: frustrated, prop: teddy }
    simple: |
      {hero} gave Bear a cape and made him fly.
      Bear flew off to the moon.
      But the sock came too.
      + It did not mind heights.
    rich: |
      {hero} tried giving Bear a napkin cape and magic powers.
      Bear zoomed out of the box and flew all the way to the moon.
      + The moon was a lamp, and it was a long way from the whole problem.
      But when he landed, the sock was still on his head.
      And there is not much for a bear to do on the moon.
      + After one slow look around, he flew back down and gave up the cape.
  - length: short
    scene: { pose: sit, mood: frustrated, prop: box }
    simple: |
      At the hard part, {hero} yelled, “The end!”
      But {they} knew the show was not done.
      “I can wait,” said {adult.with_role}.
      + Bear fell on his nose.
    rich: |
      {adult.with_role} came to watch, and it all went well until the hard part.
      Then the {feeling} jumped out of the show and into {hero}.
      “And then it was all fine, the end!” {they} said, and dropped Bear.
      But it did not feel like an end, with Bear face down like that.
      + Nobody clapped, because it would not have been a true sort of clap.
      “Shows can have a break in the middle,” said {adult}.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: teddy }
    simple: |
      In the show, Bear got to {step}.
      {adult} helped Bear do it.
      “Bear is really me,” {hero} said.
      + “I’m glad you showed me,” said {adult}.
    rich: |
      {hero} picked Bear up and saw what the show had been missing.
      Bear needed a grown-up in it, and also something to do.
      “You be you,” {they} told {adult}, “and Bear is going to {step}.”
      + Bear did it in a wobbly way, but he got all the way through.
      Then {hero} said, “It isn’t really about Bear, you know.”
      “I wondered, and I’m glad you showed me,” said {adult}.
  - length: medium
    scene: { pose: sit, mood: happy, prop: teddy }
    simple: |
      {hero} had Bear do it three more times.
      Bear did it in a squeak, then upside down.
      The last time, Bear did it just right.
      + The sock slid down to his neck.
    rich: |
      {hero} had Bear run through it three more times, to be safe.
      Bear did it once in a squeak and once standing on his head.
      + The blocks thought that the one on his head was the best.
      The third time, he did it in a plain voice that sounded a lot like {hero}.
      The sock was still there, but it had slid down around his neck.
      + It made a pretty good scarf, and now he could see where he was going.
  - length: long
    scene: { pose: think, mood: calm }
    simple: |
      “What if it goes wrong?” asked {hero}.
      “Then we stop and think again,” said {adult}.
      “I’m in the real show, too.”
      + That was good to know.
    rich: |
      “It’s easy for Bear, because he’s full of fluff,” said {hero}.
      “What if the real one doesn’t go like the show?”
      + {their} own tummy had no fluff in it at all, just flutters.
      “It might not, and then we’ll stop and think again,” said {adult}.
      “I don’t go back in the toy box when we’re done, you know.”
      + {hero} tried to picture that, and the legs did not fit.
  - length: short
    scene: { pose: cheer, mood: calm, prop: teddy }
    simple: |
      Then it was {hero}’s turn.
      {outcome}
      Later, Bear took a bow.
      + It had been a good show.
    rich: |
      Then it was {hero}’s turn, with no box and no stage.
      {outcome}
      It was not quite like the show, since real things never are.
      Later {they} told it all to Bear, right into that one good ear.
      + Bear listened the way he always did, without a single interruption.
      Then {hero} bent Bear in the middle, to take a bow.
  - length: long
    scene: { room: bedroom, pose: hold, mood: happy, prop: box }
    simple: |
      {hero} kept the curtain for next time.
      The sock got its own little bed.
      It had worked hard, too.
      + Bear tucked it in.
    rich: |
      {hero} kept the stage, in case there was ever a new show to put on.
      + {they} had a feeling that there might be, sooner or later.
      The blocks went back to being blocks, and the cup went to be washed.
      {they} almost threw the green sock in with the dirty clothes.
      + But it had not been the bad guy, really, and it had worked very hard.
      In the end, {they} rolled it up and gave it a seat next to Bear.
report:
  summaries:
    - "In today’s made-up story, {hero} found it hard to talk about {trouble} and acted it out with a toy bear. The bear tried the next step first, with an adult’s help, and then {hero} took a turn."
    - "We read a made-up story in which {hero} put on a toy show about {trouble}. Skipping the hard part did not work, so {hero} gave the show a helper and a next step."
  questions:
    - "Why do you think it was easier to let Bear go first?"
    - "If we put on a show with your toys, what would it be about? Who should I be?"
