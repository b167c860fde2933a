pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} knew it can help to talk.
      “I’m fine,” {they} said, very fast.
      But that shared nothing.
      + The {feeling} was still shut in.
    rich: |
      A lunch cook had once shown {hero} why a pot lid stays open a crack.
      “Shut it tight and it boils over, and people are the same,” the cook had said.
      + A thin ribbon of steam had been curling out of the gap.
      {hero} opened {their} mouth to let some out now.
      “I’m fine,” {they} said, which was just more lid.
      + Underneath it, the {feeling} went on rattling.
  steps:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} asked {adult}, “Can I talk to you?”
      “I feel so much {feeling}.”
      + It came out very small.
      {adult} listened, and that helped a bit.
    rich: |
      {hero} thought about who listened well, and turned to {adult}.
      “Can I talk to you?” {they} asked.
      [young] “I feel so much {feeling} that it goes right up to my ears.”
      [else] “I feel a lot of {feeling}, more than it looks like.”
      + It was only a few words, and {they} said most of them to {their} sleeve.
      {adult} did not try to fix it, and just said, “That makes sense to me.”
      + The two of them stayed like that for a moment, with nobody hurrying.
      It was like opening a window one inch in a stuffy room.
      {hero} could feel the cool air coming in.
  again:
    scene: { room: playground, pose: sit, mood: calm }
    simple: |
      One day, a girl sat very still.
      “You can talk to me,” said {hero}.
      “I feel sad today,” said the girl.
      + {hero} scooted close and listened.
    rich: |
      The next week, {hero} saw a classmate picking at the same leaf all through recess.
      “I’m fine,” said the girl, but {hero} knew that lid very well.
      “Okay, but you can talk to me if you want,” {they} said.
      + {they} sat down nearby and found a leaf of {their} own.
      + For quite a long time, nothing happened at all.
      “I’m kind of sad today,” the girl said at last, and {hero} stayed to hear why.
report:
  summaries:
    - "{hero} practiced how to share the feeling: choose a good listener, ask “Can I talk to you?” and say how it feels, even in a few words."
    - "The skill was “Share the feeling.” A feeling gets lighter once someone else knows about it, even before anything is fixed."
  questions:
    - "When you tell me a feeling, do you mostly want ideas, or just listening?"
    - "Who is a good listener in your life, and what do they do?"
  tips:
    - "Leave room for side-by-side talk, on a ride or over the dishes, and try “That makes sense” before any advice."
    - "Give {hero} a way to start that takes no words, such as a note on your pillow or a magnet moved on the fridge."
