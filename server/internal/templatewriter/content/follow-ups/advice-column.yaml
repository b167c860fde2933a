ages: older
title: "Dear {hero}, Please Advise"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: letter }
    simple: |
      {premise}
      {hero} gave good advice, to others.
      So {they} wrote {themself} a letter from “Stuck.”
      + Now it was someone else’s problem.
    rich: |
      {premise}
      {hero} gave great advice, as long as it was for someone else.
      {they} had once run a whole advice page for the class paper.
      So {they} wrote {themself} a letter about {trouble}, and signed it “Stuck.”
      + {they} even used the wrong hand, so that it would look like a stranger’s.
      Then {they} opened it, cleared {their} throat and got ready to be wise.
  - length: medium
    scene: { room: classroom, pose: think, mood: calm, prop: book }
    simple: |
      {hero} looked at {their} old answers.
      [interest] One kid had asked about {interest}.
      [else] One kid had asked about a lost hat.
      {they} had been so nice to that kid.
      + It had not even been hard.
    rich: |
      To warm up, {hero} looked back at some of {their} old answers.
      + {they} kept them in a folder, which {they} would have denied if asked.
      [interest] One reader had felt silly for caring so much about {interest}.
      [else] One reader had felt silly for crying at a film about a pig.
      Another had called the teacher “Your Honor” by mistake.
      {hero} had been kind to them both, and it had taken no effort at all.
      + It had seemed so obvious that they were just people having a bad week.
  - length: medium
    scene: { room: classroom, pose: hold, mood: sad, prop: letter }
    simple: |
      Stuck’s letter had one more line.
      It said, “{thought}.”
      {hero} did not recall writing that.
      + But there it was.
    rich: |
      Stuck’s letter was longer than {hero} had meant it to be.
      + Once Stuck got going, there had been no stopping the poor kid.
      It went on about the {feeling} for most of a page.
      Near the bottom, in smaller writing, it said, “{thought}.”
      Then it said sorry for taking up so much room.
      + {hero} had seen a lot of letters, and the small writing was always the real question.
  - length: long
    scene: { room: living_room, pose: think, mood: frustrated, prop: letter }
    simple: |
      {hero} tried some words from a mug.
      “Dear Stuck, good vibes only!”
      Stuck was not helped.
      + Stuck had seen that mug.
    rich: |
      For a first try, {hero} borrowed some wisdom from a mug.
      “Dear Stuck, good vibes only, and every day is a gift!”
      + {they} added a sun, and then a second sun in case the first was missed.
      {they} could feel Stuck staring back at {them} with no expression at all.
      That was the trouble with having the reader inside your own head.
      + Any other reader would at least have waited until later to roll their eyes.
  - length: short
    scene: { pose: sit, mood: sad, prop: letter }
    simple: |
      “Dear Stuck, grow up,” wrote {hero}.
      That stung.
      “Are you all right?” asked {adult.with_role}.
      + {hero} shook {their} head a bit.
    rich: |
      “Dear Stuck, what is wrong with you?” wrote {hero}.
      “No one else makes this much fuss, so deal with it.”
      The words came out fast, as if from long practice.
      They stung just as much as if someone else had sent them.
      + {their} face went hot, and the lines on the page began to swim.
      {adult.with_role} noticed, and stayed nearby without making a thing of it.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} tried a kinder answer.
      “Dear Stuck, get help and {step}.”
      “I’m Stuck,” {they} told {adult}.
      + “I’m glad you wrote,” said {adult}.
    rich: |
      {hero} would never send that answer to a real kid, and Stuck was one.
      {they} crossed it out and began, “Dear Stuck, no wonder you feel this way.”
      “Show this to an adult you trust, and then {step}.”
      It was good advice, which meant that now someone had to take it.
      + That was a side of the business {they} had never had to deal with.
      {they} handed both letters to {adult} and said, “I’m Stuck, by the way.”
  - length: medium
    scene: { pose: sit, mood: calm, prop: letter }
    simple: |
      {adult} saw the crossed-out part.
      “Does Stuck hear that a lot?”
      “Only from me,” said {hero}.
      + “I like the new writer more.”
    rich: |
      {adult} read everything, even the part that was crossed out.
      + {hero} had hoped that the crossing-out was thicker than that.
      “Does Stuck get a lot of mail like that first one?”
      “Most days, but it’s all from the same person,” said {hero}.
      “I’d give the job to whoever wrote the second,” said {adult}.
      + {hero} said that {they} would see if that person was free.
  - length: long
    scene: { pose: think, mood: worried }
    simple: |
      “It’s easier to give advice,” said {hero}.
      “Much easier,” said {adult}.
      “That’s why I ask for it, too.”
      + {they} had not thought of that.
    rich: |
      “It looks so simple when it’s in a letter,” said {hero}.
      {they} thought of all the readers {they} had told to just go and talk to someone.
      + {they} had dashed those answers off between bites of a sandwich.
      {they} had not known what that word “just” could weigh.
      “Simple and easy aren’t the same, so I’ll back you up,” said {adult}.
      + {hero} made a private note never to use that word in the column again.
  - length: short
    scene: { pose: hold, mood: calm, prop: letter }
    simple: |
      {outcome}
      Then {hero} wrote one more note.
      It was signed “Less Stuck.”
      + {they} kept that one.
    rich: |
      {outcome}
      In all {their} time giving advice, {hero} had never once heard how it went.
      So {they} switched the pen to the wrong hand and wrote one more note.
      “I tried what you said, and it was harder than you made it sound.”
      + “I still have some of the {feeling}, so I may be writing to you again.”
      {they} thought for a moment, and signed it “Slightly Less Stuck.”
  - length: long
    scene: { room: classroom, pose: sit, mood: happy, prop: letter }
    simple: |
      Soon a real kid asked {hero} for advice.
      {they} did not rush to answer.
      “That sounds hard,” {they} said first.
      + The kid sat down.
    rich: |
      A week or so later, a boy from {hero}’s class stopped by {their} desk.
      The boy said that he had a friend with a problem, and he looked at the floor.
      + The friend, it seemed, was just his age and lived on his street.
      The old {hero} would have had three tips ready before the boy was done.
      This time, {hero} just moved {their} bag off the next chair.
      + “That sounds hard for your friend,” said {hero}, and the boy sat down.
report:
  summaries:
    - "In today’s made-up story, {hero} wrote to {their} own advice column about {trouble}. The first answer was harsh, so {hero} wrote the one {they} would give anyone else, and took it to a trusted adult."
    - "We read a made-up story about {trouble}, in which {hero} noticed that {they} spoke more kindly to others than to {themself}, and then followed {their} own best advice."
  questions:
    - "Why do you think {hero} was harder on Stuck than on anyone else?"
    - "What is some good advice that you find easier to give than to take?"
