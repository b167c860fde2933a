ages: older
title: "{hero} and the Blank Panel"
before_skill:
  - length: short
    scene: { pose: hold, mood: worried, prop: book }
    simple: |
      {premise}
      {hero} drew it as a comic.
      The last panel stayed blank.
      + That was where the ending went.
    rich: |
      {premise}
      {hero} did not feel like talking, so {they} drew a comic.
      The main character had {their} hair and, by pure chance, {their} whole life.
      The {feeling} was a scribble that hung just over its head.
      + In each panel the scribble got bigger, until it was bending the frame.
      Three panels took ten minutes, but the fourth one stayed blank.
  - length: medium
    scene: { room: bedroom, pose: sit, mood: sad, prop: crayons }
    simple: |
      [interest] Most of {hero}’s comics were about {interest}.
      [else] Most of {hero}’s comics were about spy ducks.
      Those were fun to show people.
      This one stayed face down.
      + It was the best one, too.
    rich: |
      [interest] Most of {hero}’s comics were about {interest}, and got passed around at lunch.
      [else] Most of {hero}’s comics were about spy ducks, and got passed around at lunch.
      This one stayed in the back of the notebook, behind the math.
      + It was the one place that no one would ever ask to see.
      Oddly, it was the best work {they} had ever done.
      {they} had gotten the shoulders just right, the way they crept up toward the ears.
      + {they} had not even needed to look in a mirror for that part.
  - length: long
    scene: { pose: think, mood: sad, prop: book }
    simple: |
      {hero} drew the {feeling} as a scribble.
      Its thought bubble said, “{thought}.”
      It took up half the page.
      + The kid in the comic had to duck.
    rich: |
      Since {they} {were} stuck, {hero} went back and added a thought bubble.
      In small, neat letters it said, “{thought}.”
      {they} had never seen it written down before.
      + In ink, it looked both more serious and a little less certain.
      {they} traced over it until the pen had dented the next three pages.
      + Now it would show up, like a ghost, in everything {they} drew for a week.
  - length: medium
    scene: { pose: hold, mood: frustrated, prop: book }
    simple: |
      {hero} tried ending it with a huge comet.
      Next {they} tried, “It was all a dream.”
      Both felt like cheating.
      + The comet did look good, though.
    rich: |
      {hero} tried an ending in which a wizard fixed the whole thing.
      + {they} spent twenty minutes on the sparks and used up most of a yellow pen.
      It was fun to draw, but real wizards were hard to come by.
      Next {they} tried one where it had all been a dream.
      {they} had always hated books that did that, and it was no better from this side.
      + Both endings got erased, and the panel turned a tired shade of gray.
  - length: short
    scene: { pose: sit, mood: frustrated, prop: book }
    simple: |
      {hero} drew a fake grin there.
      It looked all wrong.
      “No rush,” said {adult.with_role}, not peeking.
      + {hero}’s hand had started to shake.
    rich: |
      {hero} filled the last panel with a huge grin and the words “All better!”
      It looked like an ad for toothpaste.
      {they} erased it so hard that the paper tore, and {their} throat went tight.
      “I won’t look unless you want me to,” said {adult.with_role}, who had heard the rip.
      + {hero} kept one arm curled around the page and did not trust {their} voice.
      The scribble did not feel like a drawing anymore.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: book }
    simple: |
      Maybe {hero} needed more panels.
      {they} drew a kid about to {step}.
      “It’s me,” {they} told {adult}.
      + {adult} read each panel with care.
    rich: |
      It struck {hero} that a comic can have more than four panels.
      The fourth only had to show the next thing that happened.
      {they} drew the kid, scribble and all, getting ready to {step}.
      Then {they} turned the notebook around to face {adult}.
      + It was a little like handing over one of {their} own teeth.
      “It’s about {trouble}, and it’s not really fiction,” {they} said.
  - length: medium
    scene: { pose: sit, mood: calm, prop: book }
    simple: |
      “This kid is alone in each box,” said {adult}.
      {hero} had not noticed that.
      {they} drew a second pair of shoes.
      + It made the panel look less empty.
    rich: |
      {adult} read it slowly, the way you read something that counts.
      + {hero} watched the side of the page and tried not to explain the jokes.
      “This kid is alone in every panel, and doesn’t have to be.”
      {hero} checked, and it was true, though {they} had not planned it.
      {they} took the pen back and added a second pair of shoes at the edge.
      + “I can’t do your face yet,” {they} said, and {adult} said that shoes were fine.
  - length: long
    scene: { pose: think, mood: calm, prop: book }
    simple: |
      “Should I erase the scribble?” asked {hero}.
      “Is it gone?” asked {adult}.
      It was not, so it stayed.
      + {they} did give it small feet.
    rich: |
      “Should I take the scribble out?” asked {hero}.
      “That depends on whether it’s gone,” said {adult}.
      + {hero} checked, the way you check a sore tooth with your tongue.
      It was not gone, and {they} did not want to draw one more lie.
      So {they} moved it down from over the kid’s head and gave it two feet.
      + If it was coming along, it could at least do its own walking.
  - length: short
    scene: { pose: hold, mood: calm, prop: book }
    simple: |
      {outcome}
      {hero} drew that, just as it was.
      Below went “To be continued.”
      + Then {they} ruled a fresh page.
    rich: |
      {outcome}
      {hero} drew that as panel five, just the way it had gone.
      There was no big grin in it, only a mouth like a short, level dash.
      It was the first face on the page that {they} did not want to fix.
      + The scribble was there too, but now it fit inside the frame.
      In the corner, where “The End” would go, {they} wrote “To be continued.”
  - length: long
    scene: { room: bedroom, pose: sit, mood: happy, prop: crayons }
    simple: |
      Soon {hero}’s comic had nine pages.
      Some were hard, and one was just about lunch.
      The scribble took that page off.
      + It was shown in a deck chair.
    rich: |
      In a month, {hero}’s comic had grown to nine pages.
      + They did not go steadily uphill, as {they} had once thought they should.
      Page four was a rough one, and page six was mostly about a sandwich.
      It was not until later that {they} saw the scribble was not in that one.
      {they} thought about adding it, and then let it have the day off.
      + It turned up again on page seven, with a small suitcase and a tan.
report:
  summaries:
    - "In today’s made-up story, {hero} drew a comic about {trouble} and could not finish it. A fake happy ending did not work, so {hero} drew only the next step and showed the page to a trusted adult."
    - "We read a made-up story in which {hero} put the {feeling} into a comic about {trouble}, shared it with an adult and let it be unfinished."
  questions:
    - "Why did the “All better” ending feel so wrong to {hero}?"
    - "If this week were a comic, what would be in the next panel?"
