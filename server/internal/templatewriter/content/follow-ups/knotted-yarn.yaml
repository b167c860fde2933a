ages: young
title: "{hero} Finds the Loose End"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: rope }
    simple: |
      {premise}
      {hero} twisted yarn into a big knot.
      The {feeling} felt just like that.
      + It was all loops and lumps.
    rich: |
      {premise}
      {hero} had a long piece of red yarn in {their} pocket.
      Each time {they} thought about {trouble}, {they} gave it a twist.
      {they} thought about it a lot, so soon the yarn was one big knot.
      + It was as fat as a plum, with little loops poking out on every side.
      It looked just the way the {feeling} felt.
  - length: medium
    scene: { room: living_room, pose: think, mood: sad, prop: rope }
    simple: |
      {hero} had been saving that yarn.
      [interest] It was to hang up art about {interest}.
      [else] It was to hang up {their} best art.
      You can’t hang much on a knot.
      + {they} tried, and it fell.
    rich: |
      The sad part was that {hero} had been saving that yarn.
      [interest] {they} had made five pictures about {interest}, and they needed a line to hang on.
      [else] {they} had made five good pictures, and they needed a line to hang on.
      The yarn used to reach from one wall clear to the other.
      + {they} had measured it once, and it was longer than two of {them}.
      Now it did not reach from one thumb to the other.
      + It was all still there, but all of it was busy being a knot.
  - length: long
    scene: { room: kitchen, pose: hold, mood: frustrated, prop: rope }
    simple: |
      {hero} shook the knot and sat on it.
      {they} soaked it in the sink.
      Now it was a flat, wet knot.
      + It smelled like soap.
    rich: |
      {hero} shook the knot, in case it might fall apart by itself.
      + It only bobbed up and down and looked pleased with itself.
      {they} sat on it for a while, like a hen on an egg.
      {they} even gave it a bath in the sink, with soap.
      + {they} had heard that a warm bath is good for helping things relax.
      At the end of all that, {they} had a clean, flat, wet knot.
  - length: medium
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      {hero} hid the knot in a shoe.
      But the one in {their} tummy stayed.
      “{thought},” it said, and pulled tight.
      + So {they} got the yarn back out.
    rich: |
      {hero} hid the knot in the toe of a boot and shut the closet.
      But there was a second knot, in {their} tummy, and it would not go in a boot.
      “{thought},” {they} thought, and felt it pull tight.
      At least the yarn one was a knot that {they} could see.
      + It was better to have something for {their} fingers to be mad at.
      So {they} went and fished it out again.
  - length: short
    scene: { pose: hold, mood: frustrated, prop: rope }
    simple: |
      {hero} yanked hard on the yarn.
      The knot just got tighter.
      “I’m here to help,” said {adult.with_role}.
      + But first, {hero} had to loosen up.
    rich: |
      {hero} grabbed two loops and yanked with all {their} might.
      The knot gave a squeak and shrank until it was as hard as a nut.
      {they} yanked again, and it left red lines on {their} fingers.
      “That’s a tough one, and I’ll be here if you want more hands,” said {adult.with_role}.
      + {hero}’s own hands had closed up into two hot, shaky fists.
      The knot would have to wait until {they} felt less like a knot.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: rope }
    simple: |
      Then {hero} found the yarn’s loose end.
      It was a place to start.
      “I could {step},” {they} told {adult}.
      + “I’ll hold the rest,” said {adult}.
    rich: |
      This time {hero} did not pull, but turned the knot slowly and looked.
      On the back, as small as an eyelash, was one loose end.
      You don’t undo a whole knot, {they} saw, you just undo the next bit.
      + And if that was true of yarn, it might be true of other tangled things.
      “I have a knot about {trouble}, too,” {they} told {adult}.
      “I think the loose end is to {step}.”
  - length: medium
    scene: { pose: sit, mood: calm, prop: rope }
    simple: |
      {adult} held the knot while {hero} worked.
      The end went under, over and through.
      As it went, {hero} talked.
      + Words came loose, too.
    rich: |
      {adult} held the knot still, and {hero} did the threading.
      The end went under one loop, over the next and out through a hole.
      + Each time it came through, there was a little more end to hold.
      It was easy to talk while they both looked at the yarn.
      So {hero} told a bit more, and then the bit that was under that.
      + {adult} mostly said “Mm” and “I see,” and never once gave a tug.
  - length: long
    scene: { pose: think, mood: worried, prop: rope }
    simple: |
      One small knot would not come out.
      “Is the yarn ruined?” asked {hero}.
      “No, it’s still good yarn,” said {adult}.
      + “It just has a bump.”
    rich: |
      Right in the middle was one small knot that would not come out.
      {hero} tried {their} nails, and {adult} tried too.
      “Does that mean the yarn is no good now?” asked {hero}.
      “Pull on it and see,” said {adult}.
      + {hero} wrapped it around both hands and gave it a good, honest test.
      It was just as strong there as anywhere else.
  - length: short
    scene: { pose: stand, mood: calm, prop: rope }
    simple: |
      {outcome}
      Inside {hero}, one loop let go.
      The yarn came loose, all crinkly.
      + {they} wound it into a soft ball.
    rich: |
      {outcome}
      Somewhere in {hero}’s middle, one tight loop slid open.
      There were more loops in there, but now {they} knew how to look for an end.
      The red yarn took three days, a little at a time.
      + It came out all crinkled, like a noodle, and it never did go straight.
      {they} wound it into a ball, and {they} left the end sticking out.
  - length: long
    scene: { room: bedroom, pose: cheer, mood: happy, prop: crayons }
    simple: |
      At last, {hero} hung up {their} art.
      One page kept sliding down the yarn.
      The bump held it in place.
      + It was just the right spot.
    rich: |
      At last {hero} strung the yarn from one wall to the other.
      + It sagged a bit and wiggled a lot, but it reached.
      {they} hung up all five pictures, but the best one kept sliding.
      It slid and slid, until it came to the small knot that had stayed.
      There it stopped, right in the middle, where {they} could see it from bed.
      + {they} looked at it for a while and decided to leave it just like that.
report:
  summaries:
    - "In today’s made-up story about {trouble}, the {feeling} was like a knot in a piece of yarn. Yanking made it tighter, so {hero} looked for one loose end and told a trusted adult."
    - "We read a made-up story about {trouble}, in which {hero} learned from a tangle of yarn to undo only the next bit, and to let an adult lend a hand."
  questions:
    - "What did the knot do when {hero} yanked it? What did {they} try next?"
    - "Where in your body do you feel a knot when something is hard?"
