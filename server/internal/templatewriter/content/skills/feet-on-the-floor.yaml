pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} thought of trees in a storm.
      {they} tried going stiff as a stick.
      But sticks tip over.
      + Trees have something more.
    rich: |
      After a big storm, {hero} had once asked why the old oak was still up.
      “Half of that tree is under the grass,” a park ranger had said.
      + She had added that people could borrow the idea.
      So {hero} tried to be a tree, and went stiff from head to toe.
      It felt more like being a broom, about to tip over.
      + {they} had copied the wrong half.
  steps:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} settled into a seat and sat tall.
      {they} pictured deep roots, like a tree.
      + The ground held {them} up.
      The {feeling} could not tip {them} over.
    rich: |
      {hero} found a seat, settled into it and let {their} whole weight press down.
      {they} pictured roots growing from there into the ground.
      [young] Down they went, past pipes and pebbles and one surprised worm.
      [else] The roots went past pipes and clay, to rock that had never had a bad day.
      + One of them wrapped itself around a stone and took a good grip.
      {they} sat up tall and noticed how firmly {they} {were} held.
      + The ground had been doing that the entire time.
      The {feeling} still shook the top branches, but the trunk stayed put.
  again:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      One rainy day, the class got wild.
      {hero} sent {their} roots down.
      {they} sat calm in all that noise.
      + A paper plane landed in {their} branches.
    rich: |
      One wet day soon after, lunch was indoors and the room went wild.
      Chairs scraped, two people argued, and someone was barking.
      + {hero} could feel the noise beginning to get inside {them}.
      Without being told, {hero} let {their} weight sink and sent some roots down.
      + They seemed to know the way by now.
      A paper plane sailed over and landed in {their} lap, as a bird might.
report:
  summaries:
    - "{hero} practiced being steady like a tree: settling down into the seat or floor, picturing roots and sitting tall."
    - "The skill was “Steady like a tree,” which means pressing down and noticing what holds you up when a feeling makes everything seem wobbly."
  questions:
    - "What kind of tree would you be, and how deep do your roots go?"
    - "What is holding you up right now? Can you feel it?"
  tips:
    - "Grow roots together before a meal: press down, sit tall and stay quiet for three breaths."
    - "Agree on “roots” as a quiet cue that you or {hero} can use in a loud or crowded place."
