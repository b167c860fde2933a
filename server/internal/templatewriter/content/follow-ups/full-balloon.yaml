ages: young
title: "{hero} and the Very Full Balloon"
before_skill:
  - length: short
    scene: { pose: stand, mood: worried, prop: balloon }
    simple: |
      {premise}
      The {feeling} puffed up inside {hero}.
      It felt like a big balloon.
      + {they} held the end shut.
    rich: |
      {premise}
      The {feeling} began as one small puff, right behind {hero}’s buttons.
      Then came another puff, and one more after that.
      Soon it was just like having a whole balloon in there.
      + It pressed on {their} ribs and made {their} voice come out high and thin.
      {they} did not know what would happen if it got out, so {they} held it shut.
  - length: medium
    scene: { room: classroom, pose: walk, mood: worried }
    simple: |
      {hero} went around with great care.
      [interest] {they} did not dare enjoy {interest}.
      [else] {they} kept away from pointy things.
      Even a kind word might pop the balloon.
      + It felt so tight.
    rich: |
      You have to be careful when you are that full.
      {hero} went around corners slowly and kept clear of anything sharp.
      + {they} sat down the way you would sit on a cake.
      [interest] {they} did not even dare to get excited about {interest}.
      [else] {they} did not even dare to laugh at a joke.
      The sharpest thing of all was when someone asked, “Are you okay?”
      + {they} would just nod, with {their} lips pressed tight and {their} cheeks a bit round.
  - length: long
    scene: { room: playground, pose: think, mood: sad, prop: balloon }
    simple: |
      “{thought},” went {hero}’s mind, and puff!
      It went there again, and puff!
      How big could one balloon get?
      + {they} did not want to find out.
    rich: |
      {hero} began to notice where the puffs were coming from.
      “{thought},” {they} would think, and that was one puff.
      Then {they} would think, “Stop thinking that,” and that was two.
      {they} had once seen a balloon so full that you could see through it.
      + Everyone at that party had backed away with their fingers in their ears.
      {they} wondered if people could see through {them}.
  - length: medium
    scene: { room: kitchen, pose: sit, mood: frustrated }
    simple: |
      {hero} tried to squash it flat.
      It just bulged out somewhere else.
      Now it was in {their} throat.
      + There was no room for toast.
    rich: |
      {hero} folded both arms and tried to squash the thing flat.
      + {they} hugged as hard as {they} could and counted to ten.
      But if you squeeze a balloon in one spot, it just bulges in the next.
      It went up into {their} throat, so that there was no room for toast.
      When {they} gulped it down from there, it went into {their} knees.
      + There was exactly as much of it as before, only in a sillier shape.
  - length: short
    scene: { pose: stand, mood: surprised, prop: crayons }
    simple: |
      Then a crayon broke, and that was too much.
      {hero} let out a huge yell.
      “I’m right here,” said {adult.with_role}.
      + The balloon still felt full.
    rich: |
      Then a crayon broke, just a plain brown crayon, and that did it.
      {hero} went pop, with a yell that made {their} own ears ring.
      It was much too big a yell to be about a crayon.
      “You’re not in trouble, and I’m staying right here,” said {adult.with_role}.
      + {hero} had thought that a pop would at least be the end of it.
      But {hero} could feel a new balloon starting, puff by puff.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: balloon }
    simple: |
      {hero} let some air out of the balloon.
      “It’s about {trouble},” {they} squeaked.
      “I want to {step}.”
      + {adult} heard every word.
    rich: |
      Then {hero} thought of a third thing that a balloon can do.
      If you pinch the end just right, it lets out a bit at a time.
      “It’s not about the crayon, it’s about {trouble},” {they} told {adult}.
      That came out as a squeak, but nothing popped.
      + {adult} nodded and waited, in case there was more where that came from.
      So {hero} let out some more: “I think I want to {step}.”
  - length: medium
    scene: { pose: sit, mood: calm, prop: balloon }
    simple: |
      “I’m glad you told me,” said {adult}.
      “I was so full,” said {hero}.
      Pfff, out went some more air.
      + Now {they} could take a whole breath.
    rich: |
      {hero} explained about the balloon, and how full it had been.
      + {they} showed with {their} hands how far it had stuck out.
      “That was a lot to hold, and I’m glad you told me,” said {adult}.
      A bit more air came out, and some of it was words and some was sniffs.
      {adult} did not seem to mind which kind it was.
      + When it was quiet again, {hero} found that {they} could take a whole breath.
  - length: long
    scene: { pose: think, mood: calm }
    simple: |
      “Will it fill up again?” asked {hero}.
      “It might, so come while it’s small.”
      The two made a sign: puffed cheeks.
      + {adult} would know what it meant.
    rich: |
      “Is it going to fill back up?” asked {hero}.
      “It might, but you don’t have to wait until it’s huge,” said {adult}.
      “You can come and find me when it’s only as big as a grape.”
      {hero} said that they should have a sign, for times when words were hard.
      + It had to be something that could be done from across a noisy room.
      The sign would be two puffed cheeks.
  - length: short
    scene: { pose: stand, mood: calm, prop: balloon }
    simple: |
      {outcome}
      The balloon went small and soft.
      Now {hero} had room for lunch.
      + {they} taped the crayon, too.
    rich: |
      {outcome}
      The balloon was still in there, but it had gone small and soft.
      It was like the ones you find behind the couch a week after a party.
      {hero} could bump into things now, and nothing went bang.
      + There was even room in there for lunch, which {they} had been missing.
      {they} picked up the crayon, and both halves still drew just fine.
  - length: long
    scene: { pose: wave, mood: calm }
    simple: |
      The next week, {hero} felt one small puff.
      {they} blew up both cheeks.
      {adult} came right over.
      + It was just grape size.
    rich: |
      The next week, {hero} felt one small puff, and then a second.
      {they} almost pinched the end shut, the way {they} used to.
      + But {they} remembered the brown crayon, and how that had gone.
      Instead {they} looked for {adult} and blew up both cheeks.
      + {adult} stopped in the middle of a job and came straight over.
      “Grape?” asked {adult}, and {hero} said, “More like a plum.”
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} held the {feeling} in like air in a balloon, until a small thing made it pop. Then {hero} let it out a little at a time, in words, to a trusted adult."
    - "We read a made-up story about {trouble}, in which the {feeling} filled {hero} up like a balloon. {hero} found a way between holding it in and popping, and chose a next step."
  questions:
    - "Was the big yell really about the crayon? What was it about?"
    - "How could you show me that your balloon is filling up, while it is still small?"
