pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew that problems come in sizes.
      “Mine is as big as the sky!”
      But that was just how it felt.
      + {they} had not measured yet.
    rich: |
      The school janitor had once told {hero} that he sorted each problem by size.
      Some took one hand, some took two, and some took a second person.
      + He said the trick was knowing which before you lifted.
      “Mine is the biggest there has ever been,” {hero} thought at once.
      But that was the size of the {feeling}, which was not the same thing.
      + {they} had not really looked at the problem itself.
  steps:
    scene: { pose: think, mood: calm, prop: box }
    simple: |
      Was {hero}’s problem small, medium or big?
      {adult} could help with the big parts.
      {hero}’s own part was to {step}.
      + That was just {their} size.
    rich: |
      “My problem is about {trouble},” {hero} told {themself}, and set it down to look.
      Was it small, medium or big?
      [young] It turned out to be like a pile of boxes, and not all one size.
      [else] Seen from the side, it was a stack of boxes in more than one size.
      The one on top was to {step}, and {they} could do that {themself}.
      + It was not exactly light, but it had handles.
      Any box too big for one kid would go to {adult}.
      + That is simply how big things get moved.
      It helped not to have to lift it all at once.
  again:
    scene: { room: classroom, pose: stand, mood: happy }
    simple: |
      One day, {hero}’s pencil broke, which was small.
      Then the sink spilled over, which was big.
      {they} got a teacher, fast.
      + The pencil could wait.
    rich: |
      The next week, {hero} had two problems in the same minute.
      {their} pencil snapped, and the class sink began to spill onto the floor.
      + The pencil was more annoying, since it was {their} favorite.
      But one was a small problem, and the other was heading for the bookshelf.
      {they} called the teacher over, good and loud.
      + The teacher arrived at a run, with her sleeves already rolled.
      Then {hero} went off and sharpened the pencil.
report:
  summaries:
    - "{hero} practiced checking the size of the problem: saying what it is, deciding on small, medium or big, and taking the big ones to an adult."
    - "The skill was “Size of the problem,” which helps a child tell the parts to try alone from the parts that need an adult."
  questions:
    - "What is one small problem, one medium problem and one big problem?"
    - "Which kinds of problem should always go to an adult?"
  tips:
    - "Ask {hero} to size a problem instead of sizing it yourself. A small problem can still come with a big feeling."
    - "Agree that anything about safety, or anything that keeps happening, counts as big and can always come to you."
